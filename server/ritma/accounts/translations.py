from ritma.accounts.schemas import Language

SIGN_IN_TEXT: dict[Language, dict[str, str]] = {
    "en": {
        "subject": "Your Ritma sign-in link",
        "mail_heading": "Ready when you are",
        "mail_body": "Open this link on your phone or tablet to sign in to Ritma.",
        "mail_button": "Sign in to Ritma",
        "mail_expiry": "The link works once and lasts for {minutes} minutes.",
        "mail_footer": "If you didn’t ask for it, you can safely ignore this email.",
        "page_heading": "Nearly there",
        "page_body": "Open the app to finish signing in.",
        "page_button": "Open Ritma",
        "page_hint": "On a computer? Open the same email on the phone or tablet that has Ritma.",
    },
    "es": {
        "subject": "Tu enlace para entrar en Ritma",
        "mail_heading": "Cuando tú quieras",
        "mail_body": "Abre este enlace en tu móvil o tableta para entrar en Ritma.",
        "mail_button": "Entrar en Ritma",
        "mail_expiry": "El enlace funciona una vez y dura {minutes} minutos.",
        "mail_footer": "Si no lo has pedido, puedes ignorar este correo.",
        "page_heading": "Ya casi está",
        "page_body": "Abre la app para terminar de entrar.",
        "page_button": "Abrir Ritma",
        "page_hint": "¿Estás en un ordenador? Abre este correo en el móvil o la tableta con Ritma.",
    },
}
