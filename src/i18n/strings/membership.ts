const en = {
  title: 'Membership',
  notNow: 'Not now',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  headline: {
    subscribe: 'Make room for your practice',
    resubscribe: 'Pick up where you left off',
    upgrade: 'Give your practice a year',
  },
  features: {
    classes: 'Thousands of guided classes',
    courses: 'Courses that earn a certificate',
    languages: 'Taught in English and Spanish',
  },
  plans: 'Plans',
  plan: { monthly: 'Monthly', annual: 'Annual' },
  period: { monthly: 'a month', annual: 'a year' },
  trial: '{{days}}-day free trial',
  saving: 'Save {{percent}}%',
  journalBonus: 'Free practice journal',
  noPlans: {
    title: 'The store isn’t showing our plans',
    description:
      'Check your connection, and that you are signed in to the store on this device.',
  },
  purchase: {
    trial: 'Start free trial',
    subscribe: 'Subscribe',
    upgrade: 'Switch to annual',
  },
  firstCharge: {
    trial: 'Free until {{date}}, then {{price}} {{period}}.',
    today: '{{price}} {{period}}, charged from today.',
  },
  renewalTerms:
    'Renews automatically at {{price}} {{period}} until you cancel. To avoid a charge, cancel in your store account at least 24 hours before it is due.',
  outcome: {
    success: 'Your membership is ready. Enjoy your practice.',
    notFound: 'This store account has no active membership to restore.',
    pending:
      'Your purchase is waiting for approval. Everything unlocks as soon as it goes through.',
    unverified:
      'The store took your order, but we couldn’t confirm it yet. Tap Restore purchases in a moment. You won’t pay twice.',
    owned:
      'This store account already has a plan. Tap Restore purchases, or check its payment in the store.',
    unreachable: 'The store can’t be reached. Check your connection.',
    declined: 'The store couldn’t take the payment. Check your payment method.',
    failed: 'The store couldn’t finish that. Try again.',
  },
  alreadyMember: 'You’re a member',
  status: {
    none: 'Free preview',
    monthly: 'Monthly plan',
    annual: 'Annual plan',
    granted: 'Gift membership',
    expired: 'Membership ended',
  },
  statusDescription: {
    none: 'See the plans and unlock every class',
    trialRenews: 'Free trial until {{date}}, then it renews',
    trialEnds: 'Free trial until {{date}}. It won’t renew',
    renews: 'Renews on {{date}}',
    ends: 'Yours until {{date}}. It won’t renew',
    grace: 'Your payment failed. Update it by {{date}} to keep your classes',
    expired: 'Ended on {{date}}. Your library is still here',
  },
  manage: {
    title: 'Manage subscription',
    thisStore: 'Change or cancel it in the store',
    otherStore: 'Change or cancel it on the device where you subscribed',
  },
  journal: {
    title: 'Practice journal',
    description: 'Twelve weeks of pages to print or write on (PDF)',
    locked: 'Comes with the annual plan',
    fileName: 'remanso-journal.pdf',
  },
  errors: {
    annual_only: 'The journal comes with the annual plan.',
    purchase_claimed:
      'This subscription belongs to another Remanso account. Sign in with the address that you subscribed with.',
    purchase_refunded:
      'That purchase was refunded, so it no longer unlocks classes.',
    receipt_invalid: 'The store couldn’t confirm that purchase.',
    store_unavailable: 'The store isn’t answering. Try again in a moment.',
  },
};

const es: typeof en = {
  title: 'Membresía',
  notNow: 'Ahora no',
  restore: 'Restaurar compras',
  terms: 'Términos',
  privacy: 'Privacidad',
  headline: {
    subscribe: 'Haz espacio para tu práctica',
    resubscribe: 'Sigue donde lo dejaste',
    upgrade: 'Dale un año a tu práctica',
  },
  features: {
    classes: 'Miles de clases guiadas',
    courses: 'Cursos y retos con certificado',
    languages: 'En español y en inglés',
  },
  plans: 'Planes',
  plan: { monthly: 'Mensual', annual: 'Anual' },
  period: { monthly: 'al mes', annual: 'al año' },
  trial: '{{days}} días de prueba gratis',
  saving: 'Ahorra {{percent}}\u00a0%',
  journalBonus: 'Diario de práctica gratis',
  noPlans: {
    title: 'La tienda no muestra nuestros planes',
    description:
      'Revisa tu conexión y que hayas iniciado sesión en la tienda de este dispositivo.',
  },
  purchase: {
    trial: 'Empezar la prueba gratis',
    subscribe: 'Suscribirme',
    upgrade: 'Cambiar al plan anual',
  },
  firstCharge: {
    trial: 'Gratis hasta el {{date}}; después, {{price}} {{period}}.',
    today: '{{price}} {{period}}, con el primer cobro hoy.',
  },
  renewalTerms:
    'Se renueva automáticamente por {{price}} {{period}} hasta que canceles. Para evitar un cobro, cancela en tu cuenta de la tienda al menos 24 horas antes.',
  outcome: {
    success: 'Tu membresía está lista. Disfruta de tu práctica.',
    notFound:
      'Esta cuenta de la tienda no tiene una membresía vigente que restaurar.',
    pending:
      'Tu compra está pendiente de aprobación. Todo se desbloqueará en cuanto se apruebe.',
    unverified:
      'La tienda aceptó tu pedido, pero aún no pudimos confirmarlo. Toca Restaurar compras en un momento. No pagarás dos veces.',
    owned:
      'Esta cuenta de la tienda ya tiene un plan. Toca Restaurar compras o revisa su pago en la tienda.',
    unreachable: 'No se puede conectar con la tienda. Revisa tu conexión.',
    declined: 'La tienda no pudo hacer el cobro. Revisa tu método de pago.',
    failed: 'La tienda no pudo terminar. Inténtalo de nuevo.',
  },
  alreadyMember: 'Ya eres miembro',
  status: {
    none: 'Vista previa gratuita',
    monthly: 'Plan mensual',
    annual: 'Plan anual',
    granted: 'Membresía de regalo',
    expired: 'Membresía finalizada',
  },
  statusDescription: {
    none: 'Mira los planes y desbloquea todas las clases',
    trialRenews: 'Prueba gratis hasta el {{date}}; después se renueva',
    trialEnds: 'Prueba gratis hasta el {{date}}. No se renovará',
    renews: 'Se renueva el {{date}}',
    ends: 'Vigente hasta el {{date}}. No se renovará',
    grace:
      'Tu pago falló. Actualízalo antes del {{date}} para conservar tus clases',
    expired: 'Terminó el {{date}}. Tu biblioteca sigue aquí',
  },
  manage: {
    title: 'Gestionar la suscripción',
    thisStore: 'Cámbiala o cancélala en la tienda',
    otherStore: 'Cámbiala o cancélala en el dispositivo donde te suscribiste',
  },
  journal: {
    title: 'Diario de práctica',
    description: 'Doce semanas de páginas para imprimir o anotar (PDF)',
    locked: 'Incluido en el plan anual',
    fileName: 'remanso-diario.pdf',
  },
  errors: {
    annual_only: 'El diario se incluye en el plan anual.',
    purchase_claimed:
      'Esta suscripción pertenece a otra cuenta de Remanso. Inicia sesión con el correo con el que te suscribiste.',
    purchase_refunded: 'Esa compra se reembolsó y ya no desbloquea clases.',
    receipt_invalid: 'La tienda no pudo confirmar esa compra.',
    store_unavailable: 'La tienda no responde. Inténtalo en un momento.',
  },
};

export const membership = { en, es };
