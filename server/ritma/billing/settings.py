from ritma.identity.settings import ProviderSettings, Rs256PrivateKey


class AppStoreSettings(ProviderSettings):
    app_store_app_id: int
    # App Review and TestFlight make sandbox purchases against the production server.
    app_store_accept_sandbox: bool = True


class GooglePlaySettings(ProviderSettings):
    google_play_client_email: str
    google_play_private_key: Rs256PrivateKey
    google_play_push_email: str
