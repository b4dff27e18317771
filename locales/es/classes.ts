import type { classes as english } from '@/locales/en/classes';

export const classes: typeof english = {
  disciplines: {
    hiit: 'HIIT',
    yoga: 'Yoga',
    pilates: 'Pilates',
    barre: 'Barre',
    cycling: 'Ciclismo',
    strength: 'Fuerza',
    functional: 'Funcional',
    dance: 'Baile',
    stretching: 'Estiramientos',
  },
  levels: { beginner: 'Principiante', intermediate: 'Intermedio', advanced: 'Avanzado' },
  intensities: { gentle: 'Suave', moderate: 'Moderada', intense: 'Intensa' },
  places: { home: 'Casa', gym: 'Gimnasio' },
  equipment: {
    none: 'Ninguno',
    mat: 'Esterilla',
    dumbbells: 'Mancuernas',
    band: 'Banda',
    kettlebell: 'Pesa rusa',
    ball: 'Balón medicinal',
    ring: 'Aro de pilates',
    barre: 'Barra o silla',
    bike: 'Bicicleta',
    bench: 'Banco',
    barbell: 'Barra con discos',
    cables: 'Poleas',
    machines: 'Máquinas',
  },
};
