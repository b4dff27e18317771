- title: Strong at the Gym
  description: Get confident with weights, cables and machines, with a coach beside you for every lift.
  cover: gym-05
  discipline_id: strength
  level: intermediate
  place: gym
  weeks: 4
  classes_per_week: 3
- title: Barre Foundations
  description: Learn the positions, find your balance and feel taller in three weeks.
  cover: barre-05
  discipline_id: barre
  level: beginner
  place: home
  weeks: 3
  classes_per_week: 3
- title: Core Confidence
  description: Pilates that builds a steady centre, from your first roll-up to a full teaser.
  cover: pilates-02
  discipline_id: pilates
  level: intermediate
  place: home
  weeks: 4
  classes_per_week: 3
- title: Your First Gym Month
  description: A friendly tour of the weights room that sets up each machine with you.
  cover: gym-02
  discipline_id: strength
  level: beginner
  place: gym
  weeks: 4
  classes_per_week: 2
- title: Yoga from the Start
  description: Build a home practice from the ground up, one shape and one breath at a time.
  cover: yoga-02
  discipline_id: yoga
  level: beginner
  place: home
  weeks: 4
  classes_per_week: 3
- title: HIIT Kickstart
  description: Three weeks of intervals that begin gently and grow as your fitness does.
  cover: hiit-05
  discipline_id: hiit
  level: beginner
  place: home
  weeks: 3
  classes_per_week: 3
- title: Ride Further
  description: Climbs, sprints and steady miles that stretch how long you can stay in the saddle.
  cover: cycling-02
  discipline_id: cycling
  level: intermediate
  place: gym
  weeks: 4
  classes_per_week: 3
- title: Dumbbells at Home
  description: Six weeks of full-body strength with a pair of weights and a little floor space.
  cover: strength-07
  discipline_id: strength
  level: intermediate
  place: home
  weeks: 6
  classes_per_week: 3
- title: Everyday Athlete
  description: Swing, carry, step and throw your way to a body that is ready for anything.
  cover: functional-07
  discipline_id: functional
  level: advanced
  place: gym
  weeks: 4
  classes_per_week: 3
- title: Dance It Out
  description: Two weeks of easy routines for days when you would rather play than train.
  cover: dance-05
  discipline_id: dance
  level: beginner
  place: home
  weeks: 2
  classes_per_week: 4
- title: Lift Heavier
  description: A progressive block of barbell, cable and machine work for experienced lifters.
  cover: gym-07
  discipline_id: strength
  level: advanced
  place: gym
  weeks: 6
  classes_per_week: 3
- title: Move with Ease
  description: Loosen tight hips, shoulders and hamstrings with three calm classes a week.
  cover: stretching-02
  discipline_id: stretching
  level: beginner
  place: home
  weeks: 3
  classes_per_week: 3
