from ritma.core.errors import (
    ApiError,
    BadRequestError,
    ConflictError,
    NotFoundError,
    UnauthorizedError,
)


class InvalidReceiptError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("receipt_invalid", "The store couldn’t confirm that purchase.")


class PurchasePendingError(ConflictError):
    def __init__(self) -> None:
        super().__init__("purchase_pending", "The store is still waiting for your payment.")


class StoreNotConfiguredError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("store_not_configured", "Purchases from this store aren’t set up yet.")


class StoreUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("store_unavailable", "We couldn’t reach the store. Try again in a moment.")


class InvalidNotificationError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("notification_invalid", "The notification failed verification.")


class WebhookNotConfiguredError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("webhook_not_configured", "The server has no settings for this store.")
