import type { PoseId } from '../../art/poses';
import type { Words } from '../../words';

export const POSE_CUES: Record<PoseId, { how: Words; easier: Words }> = {
  tadasana: {
    how: [
      'Stand tall and spread your weight across both feet.',
      'Crece hacia arriba y reparte el peso entre los dos pies.',
    ],
    easier: [
      'Step your feet as wide as your hips.',
      'Separa los pies al ancho de las caderas.',
    ],
  },
  'urdhva-hastasana': {
    how: [
      'Sweep your arms overhead and keep your ribs soft.',
      'Eleva los brazos sin abrir las costillas.',
    ],
    easier: [
      'Take your hands wider than your shoulders.',
      'Separa las manos más que los hombros.',
    ],
  },
  uttanasana: {
    how: [
      'Fold from the hips and let your head hang.',
      'Pliégate desde las caderas y deja caer la cabeza.',
    ],
    easier: [
      'Bend your knees as much as you like.',
      'Flexiona las rodillas cuanto quieras.',
    ],
  },
  'ardha-uttanasana': {
    how: [
      'Lift halfway and reach your chest forward.',
      'Sube a medio camino y lleva el pecho hacia delante.',
    ],
    easier: [
      'Rest your hands on your thighs.',
      'Apoya las manos en los muslos.',
    ],
  },
  utkatasana: {
    how: [
      'Sit back, with your weight in your heels and your arms long.',
      'Siéntate hacia atrás, con el peso en los talones y los brazos largos.',
    ],
    easier: ['Bring your hands to your chest.', 'Lleva las manos al pecho.'],
  },
  'virabhadrasana-1': {
    how: [
      'Bend the front knee, root the back heel and reach up.',
      'Flexiona la rodilla delantera, afirma el talón de atrás y estírate.',
    ],
    easier: ['Shorten your stance.', 'Acorta el paso.'],
  },
  'virabhadrasana-2': {
    how: [
      'Open your arms wide and look past your front hand.',
      'Abre los brazos y mira más allá de la mano delantera.',
    ],
    easier: [
      'Bend the front knee a little less.',
      'Flexiona un poco menos la rodilla delantera.',
    ],
  },
  'virabhadrasana-3': {
    how: [
      'Tip forward on one leg, long from fingers to heel.',
      'Inclínate sobre una pierna y alárgate de los dedos al talón.',
    ],
    easier: ['Rest your hands on a wall.', 'Apoya las manos en la pared.'],
  },
  'viparita-virabhadrasana': {
    how: [
      'Keep the lunge and arc your front arm up and back.',
      'Mantén la zancada y lleva el brazo delantero arriba y atrás.',
    ],
    easier: ['Look down at your back foot.', 'Mira hacia el pie de atrás.'],
  },
  trikonasana: {
    how: [
      'With both legs straight, reach out, then down, and turn your chest.',
      'Con las piernas estiradas, alárgate, baja la mano y gira el pecho.',
    ],
    easier: [
      'Put a block under your lower hand.',
      'Pon un bloque bajo la mano de abajo.',
    ],
  },
  'utthita-parsvakonasana': {
    how: [
      'Draw one line from your back heel to your fingertips.',
      'Dibuja una línea desde el talón de atrás hasta los dedos.',
    ],
    easier: [
      'Rest your forearm on your thigh.',
      'Apoya el antebrazo en el muslo.',
    ],
  },
  'ardha-chandrasana': {
    how: [
      'Float the back leg and stack one hip over the other.',
      'Eleva la pierna de atrás y coloca una cadera sobre la otra.',
    ],
    easier: [
      'Practice with your back against a wall.',
      'Practica con la espalda contra la pared.',
    ],
  },
  vrksasana: {
    how: [
      'Press foot and leg together, and settle your gaze.',
      'Presiona el pie contra la pierna y fija la mirada.',
    ],
    easier: [
      'Keep your toes on the floor.',
      'Deja los dedos del pie en el suelo.',
    ],
  },
  natarajasana: {
    how: [
      'Press your foot into your hand and reach forward.',
      'Empuja el pie contra la mano y alárgate hacia delante.',
    ],
    easier: [
      'Loop a strap around the lifted foot.',
      'Pasa un cinturón por el pie elevado.',
    ],
  },
  'utkata-konasana': {
    how: [
      'Turn your toes out and sink, knees over ankles.',
      'Abre los pies y baja, con las rodillas sobre los tobillos.',
    ],
    easier: [
      'Stay higher and rest your hands on your thighs.',
      'Baja menos y apoya las manos en los muslos.',
    ],
  },
  anjaneyasana: {
    how: [
      'Lower the back knee, ease your hips forward and rise.',
      'Apoya la rodilla de atrás, adelanta las caderas y elévate.',
    ],
    easier: [
      'Fold a blanket under the back knee.',
      'Dobla una manta bajo la rodilla de atrás.',
    ],
  },
  'adho-mukha-svanasana': {
    how: [
      'Press the floor away and send your hips up and back.',
      'Empuja el suelo y lleva las caderas arriba y atrás.',
    ],
    easier: [
      'Bend your knees and let your heels lift.',
      'Flexiona las rodillas y despega los talones.',
    ],
  },
  'urdhva-mukha-svanasana': {
    how: [
      'Straighten your arms and lift your chest and thighs.',
      'Estira los brazos y eleva el pecho y los muslos.',
    ],
    easier: [
      'Leave your thighs on the mat.',
      'Deja los muslos en la esterilla.',
    ],
  },
  phalakasana: {
    how: [
      'Set your shoulders over your wrists and hold one long line.',
      'Coloca los hombros sobre las muñecas y mantén una línea larga.',
    ],
    easier: ['Lower your knees.', 'Apoya las rodillas.'],
  },
  'chaturanga-dandasana': {
    how: [
      'Lower halfway, with your elbows close to your ribs.',
      'Baja hasta la mitad, con los codos junto a las costillas.',
    ],
    easier: ['Put your knees down first.', 'Apoya antes las rodillas.'],
  },
  vasisthasana: {
    how: [
      'Roll onto one hand and lift your hips.',
      'Gira sobre una mano y eleva las caderas.',
    ],
    easier: ['Set the lower knee on the mat.', 'Apoya la rodilla de abajo.'],
  },
  bhujangasana: {
    how: [
      'Keep your hips down and draw your chest forward and up.',
      'Deja las caderas en el suelo y lleva el pecho adelante y arriba.',
    ],
    easier: ['Lift only a few centimeters.', 'Sube solo unos centímetros.'],
  },
  'salamba-bhujangasana': {
    how: [
      'Rest on your forearms and widen your collarbones.',
      'Apóyate en los antebrazos y ensancha las clavículas.',
    ],
    easier: [
      'Slide your elbows further forward.',
      'Adelanta un poco los codos.',
    ],
  },
  dhanurasana: {
    how: [
      'Hold your ankles and let your legs lift your chest.',
      'Sujeta los tobillos y deja que las piernas eleven el pecho.',
    ],
    easier: ['Take one leg at a time.', 'Hazlo con una pierna cada vez.'],
  },
  ustrasana: {
    how: [
      'Lift your chest first, then reach for your heels.',
      'Eleva primero el pecho y después busca los talones.',
    ],
    easier: [
      'Keep your hands on your lower back.',
      'Deja las manos en la zona lumbar.',
    ],
  },
  'setu-bandha-sarvangasana': {
    how: [
      'Press into your feet and lift your hips.',
      'Presiona con los pies y eleva las caderas.',
    ],
    easier: [
      'Rest your pelvis on a block.',
      'Descansa la pelvis sobre un bloque.',
    ],
  },
  'urdhva-dhanurasana': {
    how: [
      'Press evenly through hands and feet, and rise.',
      'Empuja por igual con manos y pies, y sube.',
    ],
    easier: [
      'Stay in Bridge Pose instead.',
      'Quédate en la postura del puente.',
    ],
  },
  marjaryasana: {
    how: [
      'Breathe out and round your back toward the sky.',
      'Exhala y redondea la espalda hacia el cielo.',
    ],
    easier: ['Come down onto your forearms.', 'Apóyate en los antebrazos.'],
  },
  bitilasana: {
    how: [
      'Breathe in, lower your belly and look ahead.',
      'Inhala, baja el abdomen y mira al frente.',
    ],
    easier: [
      'Make the same shape sitting on a chair.',
      'Haz el mismo gesto en una silla.',
    ],
  },
  balasana: {
    how: [
      'Sit back on your heels and rest your forehead.',
      'Siéntate sobre los talones y descansa la frente.',
    ],
    easier: ['Lay your chest on a bolster.', 'Apoya el pecho en un bolster.'],
  },
  'eka-pada-rajakapotasana': {
    how: [
      'Bring one shin forward and lengthen the other leg behind you.',
      'Adelanta una espinilla y alarga la otra pierna hacia atrás.',
    ],
    easier: [
      'Slide a cushion under the front hip.',
      'Pon un cojín bajo la cadera delantera.',
    ],
  },
  navasana: {
    how: [
      'Balance on your seat, with your chest and legs lifted.',
      'Equilíbrate sobre los isquiones, con el pecho y las piernas arriba.',
    ],
    easier: [
      'Bend your knees and hold your thighs.',
      'Flexiona las rodillas y sujeta los muslos.',
    ],
  },
  paschimottanasana: {
    how: [
      'Lengthen your spine, then fold over your legs.',
      'Alarga la columna y pliégate sobre las piernas.',
    ],
    easier: [
      'Sit on a blanket and bend your knees.',
      'Siéntate en una manta y flexiona las rodillas.',
    ],
  },
  'baddha-konasana': {
    how: [
      'Join the soles of your feet and let your knees fall open.',
      'Junta las plantas de los pies y deja caer las rodillas.',
    ],
    easier: [
      'Support each knee with a block.',
      'Sostén cada rodilla con un bloque.',
    ],
  },
  sukhasana: {
    how: [
      'Cross your legs, sit tall and rest your hands.',
      'Cruza las piernas, alarga la espalda y descansa las manos.',
    ],
    easier: [
      'Sit on the edge of a cushion.',
      'Siéntate en el borde de un cojín.',
    ],
  },
  malasana: {
    how: [
      'Squat low and join your palms at your chest.',
      'Baja en cuclillas y junta las palmas frente al pecho.',
    ],
    easier: ['Sit on a block.', 'Siéntate en un bloque.'],
  },
  bakasana: {
    how: [
      'Set your knees on your arms, look ahead and lean in.',
      'Apoya las rodillas en los brazos, mira al frente e inclínate.',
    ],
    easier: ['Lift one foot at a time.', 'Levanta un pie cada vez.'],
  },
  sirsasana: {
    how: [
      'Press your forearms down and lift your legs with control.',
      'Presiona con los antebrazos y sube las piernas con control.',
    ],
    easier: [
      'Keep your feet down until a teacher has watched you.',
      'No subas los pies hasta practicarlo con tu docente.',
    ],
  },
  sarvangasana: {
    how: [
      'Support your back, reach up and keep your head still.',
      'Sostén la espalda, estírate y no gires la cabeza.',
    ],
    easier: [
      'Rest your legs up a wall instead.',
      'Cámbiala por las piernas en la pared.',
    ],
  },
  halasana: {
    how: [
      'Lower your feet behind you, with your weight on your shoulders.',
      'Lleva los pies tras la cabeza, con el peso en los hombros.',
    ],
    easier: ['Rest your feet on a chair.', 'Apoya los pies en una silla.'],
  },
  savasana: {
    how: [
      'Lie back and let the floor carry all of you.',
      'Túmbate y deja que el suelo te sostenga por completo.',
    ],
    easier: [
      'Put a bolster under your knees.',
      'Pon un bolster bajo las rodillas.',
    ],
  },
};
