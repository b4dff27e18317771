import { waterGoalSchema } from '@/lib/wellbeing/validation';

it.each(['2500', ' 2500 ', '2,500', '2.500', '2 500', '2500 ml', '2500ML'])(
  'reads the goal "%s"',
  (goalMl) => {
    expect(waterGoalSchema.parse({ goalMl })).toEqual({ goalMl: 2500 });
  },
);

it.each(['', '499', '5001', '2.5', '250.5', '-1000', 'lots'])('refuses the goal "%s"', (goalMl) => {
  expect(waterGoalSchema.safeParse({ goalMl }).success).toBe(false);
});
