import pytest

from app.settings import ProductionSettings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://mikke:password@localhost/mikke",
    "AI_BASE_URL": "http://localhost/v1",
    "AI_MODEL": "vision-model",
    "AI_API_KEY": "secret-api-key",
}


@pytest.fixture(autouse=True)
def set_required_variables(clear_settings_variables, monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def get_error_lines(caplog):
    with pytest.raises(SystemExit):
        load_settings(ProductionSettings)
    return [message.removeprefix("Environment variable ") for message in caplog.messages]


def test_names_every_missing_variable(monkeypatch, caplog):
    for name in REQUIRED_VARIABLES:
        monkeypatch.delenv(name)

    assert get_error_lines(caplog) == [
        "DATABASE_URL: Field required",
        "AI_BASE_URL: Field required",
        "AI_MODEL: Field required",
        "AI_API_KEY: Field required",
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///reports.db"),
        ("AI_BASE_URL", "localhost/v1"),
        ("AI_MODEL", " "),
        ("AI_API_KEY", " "),
        ("AI_TIMEOUT_SECONDS", "20"),
        ("AI_MAX_DAILY_CALLS", "0"),
        ("UPLOAD_MEMORY_MEBIBYTES", "19"),
        ("FORWARDED_ALLOW_IPS", "*"),
    ],
)
def test_names_only_the_invalid_variable(monkeypatch, caplog, name, value):
    monkeypatch.setenv(name, value)

    assert [line.split(":")[0] for line in get_error_lines(caplog)] == [name]


def test_does_not_print_the_password_of_a_malformed_database_url(monkeypatch, caplog):
    monkeypatch.setenv("DATABASE_URL", "postgresql://mikke:password/mikke")

    assert get_error_lines(caplog) == ["DATABASE_URL: Value error, expected a postgresql:// URL"]


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_accepts_each_postgresql_scheme(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://mikke:p%40ss@localhost/mikke?sslmode=require")

    url = load_settings(ProductionSettings).database_url.render_as_string(hide_password=False)

    assert url == "postgresql+psycopg://mikke:p%40ss@localhost/mikke?sslmode=require"


def test_removes_a_trailing_newline_from_the_api_key(monkeypatch):
    monkeypatch.setenv("AI_API_KEY", "secret-api-key\n")

    assert load_settings(ProductionSettings).ai_api_key.get_secret_value() == "secret-api-key"
