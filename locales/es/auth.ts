import type { auth as english } from '@/locales/en/auth';

export const auth: typeof english = {
  headline: 'Encuentra tu ritmo',
  tagline: 'Clases, menús y un plan que encaja en tu semana.',
  understand: 'Entiendo',
  understandDetail:
    'que Ritma es una herramienta de vida saludable, no una app médica, y no sustituye a tu médico. (Obligatorio)',
  disclaimerTitle: 'Tu salud es lo primero',
  disclaimer:
    'Ritma es una herramienta de vida saludable, no una app médica, y no sustituye a tu médico. Si estás embarazada, lesionada o tienes dudas, consúltale antes de entrenar.',
  disclaimerRequired: 'Marca «Entiendo» para continuar.',
  email: 'Correo electrónico',
  emailInvalid: 'Escribe una dirección como nombre@example.com.',
  sendLink: 'Enviarme un enlace de acceso',
  sessionEnded: 'Se ha cerrado tu sesión. Vuelve a entrar para seguir donde lo dejaste.',
  signIn: 'Entrar',
  checkEmail: 'Revisa tu correo',
  checkEmailMessage:
    'Hemos enviado un enlace a {{email}}. Ábrelo en este dispositivo; caduca en 15 minutos.',
  resend: 'Enviar de nuevo',
  resendIn: 'Reenviar en {{seconds}} s',
  linkResent: 'Te hemos enviado un enlace nuevo.',
  changeEmail: 'Usar otro correo',
  signingIn: 'Entrando…',
  linkFailed: 'No hemos podido iniciar tu sesión',
  requestNewLink: 'Pedir otro enlace',
  loadingAccount: 'Preparándolo todo…',
  accountFailed: 'No hemos podido cargar tu cuenta',
};
