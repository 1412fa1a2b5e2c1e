import { screen } from "@testing-library/react-native";
import { advanceTime, pressButton } from "@testing/actions";
import { createFakeAccountServices, VALID_CODE } from "@testing/fakeAccountServices";
import { enterCode, requestCode } from "@testing/signIn";

test.each([VALID_CODE, "482 913", "Your code is 482913. It works for 10 minutes."])(
  "entering %j signs in",
  async (text) => {
    await requestCode();

    await enterCode(text);

    expect(await screen.findByText("Signed in as sam@example.com")).toBeOnTheScreen();
  },
);

test("a wrong code is reported", async () => {
  await requestCode();

  await enterCode("000000");

  expect(await screen.findByRole("alert")).toHaveTextContent("Code not valid");
});

test("too many attempts are reported", async () => {
  const { handlers } = await requestCode();
  handlers["/auth/verify"].mockResolvedValue(Response.json({}, { status: 429 }));

  await enterCode("000000");

  expect(await screen.findByRole("alert")).toHaveTextContent(/^Too many attempts/);
});

test("an address that the server refuses is reported", async () => {
  const services = createFakeAccountServices();
  services.handlers["/auth/request"].mockResolvedValue(Response.json({}, { status: 422 }));

  await requestCode(services);

  expect(await screen.findByRole("alert")).toHaveTextContent(/^Enter an email address/);
});

test("with the server unreachable, the user is told they are still a guest", async () => {
  const services = createFakeAccountServices();
  services.connectivity.setOnline(false);

  await requestCode(services);

  expect(await screen.findByRole("alert")).toHaveTextContent(/still a guest/);
});

test("a new code cannot be requested during the countdown", async () => {
  await requestCode();

  await screen.findByText(/^New code in/);

  expect(screen.queryByRole("button", { name: "Send a new code" })).not.toBeOnTheScreen();
});

test("a new code can be requested after 30 seconds", async () => {
  const { handlers } = await requestCode();
  await screen.findByLabelText("6-digit code");
  await advanceTime(30_000);

  await pressButton("Send a new code");

  expect(handlers["/auth/request"]).toHaveBeenCalledTimes(2);
});

test("changing the address returns to the typed one", async () => {
  await requestCode();

  await pressButton("Change email");

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("sam@example.com");
});
