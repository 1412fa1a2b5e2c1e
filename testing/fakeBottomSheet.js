// The library's mock, with the portal that takes a real modal out of its screen and its contexts.
const libraryMock = require("@gorhom/bottom-sheet/mock");
const { Portal, PortalProvider } = require("@gorhom/portal");

class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{this.props.children}</Portal>;
  }
}

module.exports = { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
