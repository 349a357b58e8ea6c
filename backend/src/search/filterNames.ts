import type { Benefit, ContentType, Level } from '@remanso/core/model/catalog';
import type { Language } from '@remanso/core/model/language';

/** What people call the values of the fixed filters, separated by bars. */
export const FILTER_VALUE_NAMES: {
  type: Record<ContentType, string>;
  benefit: Record<Benefit, string>;
  level: Record<Level, string>;
  language: Record<Language, string>;
} = {
  type: {
    practice: 'practice|práctica',
    meditation:
      'meditation|guided meditation|meditate|dhyana|meditación|meditación guiada|meditar',
    pranayama:
      'pranayama|breathwork|breathing|breathing exercises|respiración|ejercicios de respiración',
    article: 'article|artículo',
    course: 'course|program|programme|curso|programa',
    challenge: 'challenge|reto|desafío',
    'sound-bath': 'sound bath|baño de sonido|baño sonoro',
    mantra: 'mantra',
    docuseries: 'docuseries|documentary|docuserie|documental',
    lifestyle: 'lifestyle|estilo de vida',
  },
  benefit: {
    'waking-energised':
      'waking energised|wake up|energy|energise|energize|energising|despertar|energía|energizante',
    calm: 'calm|calma|calmar|calmante|tranquilidad',
    strength: 'strength|strengthen|strong|fuerza|fortalecer',
    focus: 'focus|concentration|enfoque|concentración',
    sleep:
      'sleep|better sleep|bedtime|insomnia|sueño|dormir|dormir mejor|insomnio',
    flexibility: 'flexibility|flexible|flexibilidad',
    mobility: 'mobility|movilidad',
    longevity: 'longevity|healthy ageing|healthy aging|longevidad',
  },
  level: {
    beginner: 'beginner|easy|novice|principiante|fácil|iniciación',
    intermediate: 'intermediate|intermedio|intermedia',
    advanced: 'advanced|avanzado',
  },
  language: { en: 'English|inglés', es: 'Spanish|español|castellano' },
};
