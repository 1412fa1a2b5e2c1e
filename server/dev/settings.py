import os
from pathlib import Path

from dotenv import dotenv_values

SETTINGS_PATH = Path(__file__).with_name("settings.env")


def read_dev_settings() -> dict[str, str]:
    """Return the variables of settings.env, each overridden by the environment."""
    defaults = dotenv_values(SETTINGS_PATH)
    return {name: os.environ.get(name, value or "") for name, value in defaults.items()}
