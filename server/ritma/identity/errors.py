from ritma.core.errors import ApiError, BadRequestError


class InvalidIdTokenError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("id_token_invalid", "We couldn’t confirm that sign-in. Please try again.")


class ProviderNotConfiguredError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__(
            "provider_not_configured", "That way of signing in isn’t set up. Use an email link."
        )


class ProviderUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__(
            "provider_unavailable",
            "We couldn’t reach the sign-in service. Try again, or use an email link.",
        )
