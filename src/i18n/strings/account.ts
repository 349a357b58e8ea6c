const en = {
  tagline: 'Yoga, meditation and breathwork',
  welcome: {
    trial: 'Start free trial',
    signedOut: {
      expired:
        'You were signed out. Sign in again to pick up where you left off.',
      deleted:
        'Your account was deleted. If you have a subscription, cancel it in the store.',
    },
    energy: {
      title: 'Wake up energized',
      line: 'Thousands of classes with expert teachers, from 3 to 90 minutes.',
    },
    calm: {
      title: 'Find your calm',
      line: 'Meditation, breathwork and sound baths for a clearer mind.',
    },
    strength: {
      title: 'Grow stronger',
      line: 'Courses and challenges for strength, flexibility and mobility.',
    },
    sleep: {
      title: 'Sleep more deeply',
      line: 'Drift off to yoga nidra, with a timer that fades out for you.',
    },
  },
  signIn: {
    trial: {
      title: 'Create your account',
      line: 'No password. We’ll email you a code.',
    },
    back: {
      title: 'Welcome back',
      line: 'We’ll email you a code to sign in.',
    },
    link: {
      title: 'Confirm your email',
      line: 'Just this once, we’ll send a code to check that the address is yours.',
    },
    sent: {
      email: {
        title: 'Check your inbox',
        line: 'Enter the six digits we sent to {{email}}.',
      },
      sms: {
        title: 'Check your messages',
        line: 'If your account has a phone number, we texted it the code. We also sent it to {{email}}.',
      },
    },
    email: 'Email address',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'Enter an address such as name@example.com.',
    textIt: 'Text me the code',
    or: 'or',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
    submit: 'Sign in',
    otherAddress: 'Use another address',
  },
  code: {
    send: 'Send code',
    label: 'Six-digit code',
    invalid: 'The code has six digits.',
    rateLimited_one: 'Too many tries. Try again in a minute.',
    rateLimited_other: 'Too many tries. Try again in {{count}} minutes.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
  },
  onboarding: {
    step: 'Step {{step}} of {{steps}}',
    you: {
      title: 'Welcome to Remanso',
      line: 'A few quick questions. You can change any answer in Settings.',
    },
    interests: {
      title: 'What brings you here?',
      line: 'Choose as many as you like.',
    },
    level: {
      title: 'How much have you practiced?',
      line: 'We’ll suggest classes that meet you there.',
    },
  },
  profile: {
    displayName: 'Name',
    nameLabel: 'Your name',
    nameHint: 'As you’d like it on your certificates.',
    nameInvalid: 'Enter your name, in up to 80 characters.',
    language: 'Language',
    interests: 'Interests',
    level: 'Level',
    levels: {
      beginner: 'New to it, or coming back',
      intermediate: 'I know the main poses',
      advanced: 'Years of steady practice',
    },
  },
  settings: {
    title: 'Settings',
    profile: 'Profile',
    practice: 'Your practice',
    account: 'Account',
    avoided: 'Poses to avoid',
    noneChosen: 'None chosen',
    chosen_one: '{{count}} chosen',
    chosen_other: '{{count}} chosen',
    download: 'Download my data',
    downloadLine: 'Everything we store about you',
    downloading: 'Preparing your file…',
    signOut: 'Sign out',
  },
  phone: {
    title: 'Phone number',
    none: 'Get sign-in codes by text',
    why: 'With a confirmed number, you can also get your sign-in code by text.',
    label: 'Mobile number',
    invalid: 'Enter the whole number, starting with + and its country code.',
    sent: 'Enter the six digits we texted to {{phone}}.',
    confirm: 'Confirm number',
    other: 'Use another number',
    remove: 'Remove number',
  },
  deletion: {
    title: 'Delete account',
    question: 'Delete your account?',
    warning:
      'Your practice history, saved classes, playlists, goals, certificates and CEU hours are erased at once. This can’t be undone.',
    store:
      'This does not cancel a subscription. To stop being charged, you must cancel it in the store.',
    type: 'Type {{word}} to confirm',
    confirm: 'Delete my account',
  },
  file: {
    saved: 'Downloaded {{name}}',
    notSaved:
      'The file wasn’t saved. Check your connection and storage, and try again.',
  },
  errors: {
    code_wrong: 'That isn’t the code we sent. Check it and try again.',
    code_expired: 'That code no longer works. Ask for a new one.',
    code_already_sent: 'We sent you a code a moment ago. Use that one.',
    address_refused: 'We can’t deliver to that address. Check it for typos.',
    code_not_sent: 'We couldn’t send the code. Try again in a moment.',
    identity_refused:
      'That sign-in didn’t go through. Try again, or use your email.',
    email_proof_needed: 'Confirm your email address to continue.',
    account_deleted: 'This account was deleted.',
  },
};

const es: typeof en = {
  tagline: 'Yoga, meditación y respiración',
  welcome: {
    trial: 'Empezar la prueba gratis',
    signedOut: {
      expired:
        'Tu sesión se cerró. Vuelve a iniciarla para seguir donde lo dejaste.',
      deleted:
        'Tu cuenta se eliminó. Si tienes una suscripción, cancélala en la tienda.',
    },
    energy: {
      title: 'Amanece con energía',
      line: 'Miles de clases con docentes expertos, de 3 a 90 minutos.',
    },
    calm: {
      title: 'Encuentra tu calma',
      line: 'Meditación, respiración y baños de sonido para aclarar la mente.',
    },
    strength: {
      title: 'Gana fuerza',
      line: 'Cursos y retos de fuerza, flexibilidad y movilidad, a tu ritmo.',
    },
    sleep: {
      title: 'Duerme mejor',
      line: 'Déjate llevar por el yoga nidra: el sonido se apaga solo.',
    },
  },
  signIn: {
    trial: {
      title: 'Crea tu cuenta',
      line: 'Sin contraseña: te enviamos un código.',
    },
    back: {
      title: 'Hola de nuevo',
      line: 'Te enviamos un código para iniciar sesión.',
    },
    link: {
      title: 'Confirma tu correo',
      line: 'Solo esta vez, te enviamos un código para comprobar que la dirección es tuya.',
    },
    sent: {
      email: {
        title: 'Revisa tu correo',
        line: 'Escribe los seis dígitos que enviamos a {{email}}.',
      },
      sms: {
        title: 'Revisa tus mensajes',
        line: 'Si tu cuenta tiene un teléfono, le enviamos el código por SMS. También lo enviamos a {{email}}.',
      },
    },
    email: 'Correo electrónico',
    emailPlaceholder: 'nombre@ejemplo.com',
    emailInvalid: 'Escribe una dirección como nombre@ejemplo.com.',
    textIt: 'Recibirlo por SMS',
    or: 'o',
    apple: 'Continuar con Apple',
    google: 'Continuar con Google',
    submit: 'Iniciar sesión',
    otherAddress: 'Usar otra dirección',
  },
  code: {
    send: 'Enviar código',
    label: 'Código de seis dígitos',
    invalid: 'El código tiene seis dígitos.',
    rateLimited_one: 'Demasiados intentos. Inténtalo en un minuto.',
    rateLimited_other: 'Demasiados intentos. Inténtalo en {{count}} minutos.',
    resend: 'Enviar otro código',
    resendIn: 'Podrás pedir otro código en {{seconds}} s',
  },
  onboarding: {
    step: 'Paso {{step}} de {{steps}}',
    you: {
      title: 'Te damos la bienvenida',
      line: 'Unas preguntas rápidas. Puedes cambiar tus respuestas en Ajustes.',
    },
    interests: {
      title: '¿Qué te trae por aquí?',
      line: 'Elige todo lo que quieras.',
    },
    level: {
      title: '¿Cuánto has practicado?',
      line: 'Te sugeriremos clases a tu medida.',
    },
  },
  profile: {
    displayName: 'Nombre',
    nameLabel: 'Tu nombre',
    nameHint: 'Tal como quieres verlo en tus certificados.',
    nameInvalid: 'Escribe tu nombre, con 80 caracteres como máximo.',
    language: 'Idioma',
    interests: 'Intereses',
    level: 'Nivel',
    levels: {
      beginner: 'Empiezo o lo retomo',
      intermediate: 'Conozco las posturas básicas',
      advanced: 'Años de práctica constante',
    },
  },
  settings: {
    title: 'Ajustes',
    profile: 'Perfil',
    practice: 'Tu práctica',
    account: 'Cuenta',
    avoided: 'Posturas que evitar',
    noneChosen: 'Sin elegir',
    chosen_one: '{{count}} elegida',
    chosen_other: '{{count}} elegidas',
    download: 'Descargar mis datos',
    downloadLine: 'Todo lo que guardamos de ti',
    downloading: 'Preparando tu archivo…',
    signOut: 'Cerrar sesión',
  },
  phone: {
    title: 'Teléfono',
    none: 'Recibe tus códigos por SMS',
    why: 'Con un número confirmado, también puedes recibir por SMS el código para iniciar sesión.',
    label: 'Número de teléfono',
    invalid: 'Escribe el número completo, con + y el código de país.',
    sent: 'Escribe los seis dígitos que enviamos al {{phone}}.',
    confirm: 'Confirmar número',
    other: 'Usar otro número',
    remove: 'Quitar número',
  },
  deletion: {
    title: 'Eliminar cuenta',
    question: '¿Eliminar tu cuenta?',
    warning:
      'Tu historial de práctica, clases guardadas, listas, metas, certificados y horas CEU se borran al instante. No se puede deshacer.',
    store:
      'Esto no cancela tu suscripción. Para que dejen de cobrarte, debes cancelarla en la tienda.',
    type: 'Escribe {{word}} para confirmar',
    confirm: 'Eliminar mi cuenta',
  },
  file: {
    saved: 'Se descargó {{name}}',
    notSaved:
      'No se guardó el archivo. Revisa tu conexión y tu almacenamiento, e inténtalo de nuevo.',
  },
  errors: {
    code_wrong:
      'Ese no es el código que enviamos. Revísalo e inténtalo de nuevo.',
    code_expired: 'Ese código ya no sirve. Pide uno nuevo.',
    code_already_sent: 'Te enviamos un código hace un momento. Usa ese.',
    address_refused: 'No podemos escribir a esa dirección. Revísala.',
    code_not_sent: 'No pudimos enviar el código. Inténtalo en un momento.',
    identity_refused:
      'No se pudo iniciar sesión. Inténtalo de nuevo o usa tu correo.',
    email_proof_needed: 'Confirma tu correo para continuar.',
    account_deleted: 'Esta cuenta se eliminó.',
  },
};

export const account = { en, es };
