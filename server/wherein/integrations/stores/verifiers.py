from wherein.core.settings import EnvironmentSettings, load_settings
from wherein.integrations.stores.app_store import AppStoreSettings, AppStoreVerifier
from wherein.integrations.stores.google_play import GooglePlaySettings, GooglePlayVerifier
from wherein.integrations.stores.purchases import PurchaseVerifier
from wherein.models.subscriptions import Store


class EnabledStores(EnvironmentSettings):
    """Setting a store's application ID enables it, and makes its other settings required."""

    app_store_bundle_id: str | None = None
    google_play_package_name: str | None = None


def create_purchase_verifiers() -> dict[Store, PurchaseVerifier]:
    stores = load_settings(EnabledStores)
    verifiers: dict[Store, PurchaseVerifier] = {}
    if stores.app_store_bundle_id:
        verifiers[Store.APP_STORE] = AppStoreVerifier(load_settings(AppStoreSettings))
    if stores.google_play_package_name:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(load_settings(GooglePlaySettings))
    return verifiers
