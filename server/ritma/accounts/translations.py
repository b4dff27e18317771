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

DELETION_TEXT: dict[Language, dict[str, str]] = {
    "en": {
        "heading": "Delete your Ritma account",
        "app_heading": "In the app",
        "app_body": "Open Profile, tap “Delete account” and confirm. It takes effect at once.",
        "mail_heading": "Without the app",
        "mail_body": (
            "Write to {address} from the email address you sign in with. "
            "We’ll check that it’s you, then delete your account."
        ),
        "mail_subject": "Delete my Ritma account",
        "mail_button": "Request deletion by email",
        "data_heading": "What we delete",
        "data_body": (
            "Your profile, plans, history, favourites, water and mood entries, shopping list and "
            "signed-in devices. This can’t be undone. We may keep the store’s reference for a "
            "purchase, with no link to your account."
        ),
        "billing_warning": "Deleting your account doesn’t cancel your subscription.",
        "billing_body": "Cancel it in the App Store or Google Play, or you’ll keep being charged.",
    },
    "es": {
        "heading": "Elimina tu cuenta de Ritma",
        "app_heading": "En la app",
        "app_body": "Abre Perfil, toca «Eliminar cuenta» y confirma. Se elimina al momento.",
        "mail_heading": "Sin la app",
        "mail_body": (
            "Escribe a {address} desde el correo con el que entras en Ritma. "
            "Comprobaremos que eres tú y eliminaremos tu cuenta."
        ),
        "mail_subject": "Eliminar mi cuenta de Ritma",
        "mail_button": "Pedir la eliminación por correo",
        "data_heading": "Qué eliminamos",
        "data_body": (
            "Tu perfil, planes, historial, favoritas, registros de agua y ánimo, lista de la "
            "compra y dispositivos conectados. No se puede deshacer. Podemos conservar la "
            "referencia de una compra en la tienda, sin vínculo con tu cuenta."
        ),
        "billing_warning": "Eliminar tu cuenta no cancela tu suscripción.",
        "billing_body": "Cancélala en el App Store o en Google Play, o te seguirán cobrando.",
    },
}
