# A sample class is one theme of a series, with a title pattern that suits its intensity.
title_patterns:
  cardio: &cardio
    1: ['Easy {}', 'Light {}', 'Low-Key {}', 'Breezy {}', 'Sunday {}', 'Feel-Good {}', 'Wake-Up {}', '{} Made Simple']
    2: ['Morning {}', 'Lunchtime {}', 'Upbeat {}', 'Midweek {}', 'After-Work {}', 'Weekend {}', 'Sunset {}', '{} Remix']
    3: ['Power {}', 'All-Out {}', 'Non-Stop {}', 'Fierce {}', 'High-Energy {}', 'Friday Night {}', '{} Challenge', '{} Blast']
  resistance: &resistance
    1: ['Easy {}', 'Light {}', 'Gentle {}', 'Unhurried {}', 'Sunday {}', 'Feel-Good {}', 'Wake-Up {}', '{} Made Simple']
    2: ['Morning {}', 'Lunchtime {}', 'Steady {}', 'Midweek {}', 'After-Work {}', 'Weekend {}', 'Everyday {}', 'Focused {}']
    3: ['Power {}', 'All-Out {}', 'Non-Stop {}', 'Fierce {}', 'Serious {}', 'Next-Level {}', '{} Challenge', '{} Burn']
  mindful: &mindful
    1: ['Gentle {}', 'Slow {}', 'Quiet {}', 'Soft {}', 'Sunday {}', 'Evening {}', 'Restful {}', 'Calming {}']
    2: ['Morning {}', 'Lunchtime {}', 'Steady {}', 'Midweek {}', 'Sunrise {}', 'Weekend {}', 'Everyday {}', 'Feel-Good {}']
    3: ['Deep {}', 'Dynamic {}', 'Active {}', 'Strong {}', 'Energising {}', 'Athletic {}', 'Intensive {}', '{} Challenge']

notes_by_level:
  beginner:
    - Every move is shown first, and there is always an easier option.
    - No experience needed. Pause whenever you like.
    - A friendly pace, with time to learn as you go.
  intermediate:
    - Best if you know the basics and want to build on them.
    - Expect familiar moves with a few new variations.
    - Choose the harder option when you feel ready.
  advanced:
    - Expect brief cues and demanding variations.
    - For days when you want to test your technique.
    - Longer sequences for those who train regularly.

series:
  - art: dance
    discipline: dance
    places: [home, gym]
    coaches: [Maya Johnson, Camila Duarte, Sofía Navarro]
    titles_by_intensity: *cardio
    chapters:
      - [Warm-up groove, Find the beat]
      - [Learn the steps, Footwork]
      - [First routine, Add the arms]
      - [Put it together, Full routine]
      - [Cool-down, Sway and stretch]
    themes:
      - name: Disco Dance
        cover: 1
        equipment: []
        summary: Big reaches and easy steps to a glittering seventies beat.
      - name: Salsa
        cover: 2
        equipment: []
        summary: Quick feet and loose hips, built up from the basic step.
      - name: Hip-Hop Groove
        cover: 3
        equipment: []
        summary: Bounces, slides and grooves that come together in one short routine.
      - name: Swing Steps
        cover: 4
        equipment: []
        summary: Kicks, flicks and triple steps with a playful big-band feel.
      - name: Jazz Moves
        cover: 5
        equipment: []
        summary: Long lines and sharp accents that wake up your legs and posture.
      - name: Dance Cardio
        cover: 6
        equipment: []
        summary: Simple repeating combinations that keep your heart rate up.
      - name: Afrobeats
        cover: 7
        equipment: []
        summary: Grounded, rolling rhythms that move your whole body.
      - name: Cha-Cha
        cover: 8
        equipment: []
        summary: Crisp side steps and turns that sharpen your timing.
      - name: Pop Party
        cover: 1
        equipment: []
        summary: Sing-along choruses with moves you will pick up in seconds.
      - name: Latin Mix
        cover: 2
        equipment: []
        summary: A tour of merengue, bachata and cumbia, with no partner needed.
      - name: Street Dance
        cover: 3
        equipment: []
        summary: Relaxed, rhythmic footwork with room for your own style.
      - name: Retro Aerobics
        cover: 4
        equipment: []
        summary: Grapevines, heel digs and knee lifts, just as you remember them.
      - name: Contemporary Dance
        cover: 5
        equipment: []
        summary: Sweeping, expressive phrases that build balance and control.
      - name: Reggaeton
        cover: 6
        equipment: []
        summary: Low stances and strong beats that work your legs and waist.
      - name: Soul Steps
        cover: 7
        equipment: []
        summary: Smooth side steps and shoulder rolls that are kind to your joints.
      - name: Samba
        cover: 8
        equipment: []
        summary: Light, springy carnival steps that lift your mood.

  - art: functional
    discipline: functional
    places: [home, gym]
    coaches: [Leila Rahman, Grace Adeyemi, Zara Mensah]
    titles_by_intensity: *resistance
    chapters:
      - [Joint warm-up, Mobility warm-up]
      - [Movement skills, Technique practice]
      - [First circuit, Strength circuit]
      - [Second circuit, Carry and core]
      - [Cool-down, Reset and breathe]
    themes:
      - name: Kettlebell Swings
        cover: 1
        equipment: [kettlebell]
        summary: Groove your hip hinge, then use it for smooth, powerful swings.
      - name: Step-Ups
        cover: 2
        equipment: [bench]
        summary: Single-leg strength that makes stairs and hills feel smaller.
      - name: Conditioning
        cover: 3
        equipment: []
        summary: Timed rounds for your arms, legs and lungs.
      - name: Medicine Ball Flow
        cover: 4
        equipment: [ball]
        summary: Lunges, reaches and turns that teach your body to work as one.
      - name: Push and Pull
        cover: 5
        equipment: [band]
        summary: Rows and presses that balance out a day at your desk.
      - name: Loaded Carries
        cover: 6
        equipment: [kettlebell]
        summary: Walk tall with a weight for a stronger grip and a steadier trunk.
      - name: Lift and Slam
        cover: 7
        equipment: [ball]
        summary: Reach high, drive down and let the day’s tension go.
      - name: Hinge and Lift
        cover: 8
        equipment: [kettlebell]
        summary: Practise picking things up well, from the floor to overhead.
      - name: Kettlebell Circuit
        cover: 1
        equipment: [kettlebell]
        summary: Five moves and one bell for strength from head to toe.
      - name: Agility Drills
        cover: 2
        equipment: [bench]
        summary: Quick steps and changes of direction for nimble, confident feet.
      - name: Stamina Circuit
        cover: 3
        equipment: []
        summary: Longer efforts at a pace that you can hold to the end.
      - name: Twist and Reach
        cover: 4
        equipment: [ball]
        summary: Rotation for your waist, back and shoulders.
      - name: Posture Circuit
        cover: 5
        equipment: [band]
        summary: Upper-back work that helps you stand and sit taller.
      - name: Balance and Grip
        cover: 6
        equipment: [kettlebell]
        summary: One-sided holds and marches that challenge your stability.
      - name: Athletic Moves
        cover: 7
        equipment: [ball]
        summary: Jumps, throws and landings, coached step by step.
      - name: Real-Life Strength
        cover: 8
        equipment: [kettlebell]
        summary: Squat, lift and carry the way you do outside the gym.

  - art: cycling
    discipline: cycling
    places: [home, gym]
    coaches: [Freya Lindqvist, Zara Mensah, Maya Johnson]
    titles_by_intensity: *cardio
    chapters:
      - [Easy spin, Roll out]
      - [Find your cadence, Build the pace]
      - [First effort, Main set]
      - [Final push, Home straight]
      - [Spin down, Cool-down and stretch]
    themes:
      - name: Coastal Ride
        cover: 1
        equipment: [bike]
        summary: Long, flat roads at a smooth and even cadence.
      - name: Hill Climb
        cover: 2
        equipment: [bike]
        summary: Add resistance a turn at a time and rise out of the saddle for the top.
      - name: Ride and Sculpt
        cover: 3
        equipment: [bike, dumbbells]
        summary: Steady pedalling with light weights for your arms and shoulders.
      - name: Sprint Ride
        cover: 4
        equipment: [bike]
        summary: Short bursts of speed with enough recovery to do them well.
      - name: Scenic Spin
        cover: 5
        equipment: [bike]
        summary: Sit tall, settle into a rhythm and let the miles pass.
      - name: Rolling Hills
        cover: 6
        equipment: [bike]
        summary: Up one side and down the other, with the gradient always changing.
      - name: Tempo Ride
        cover: 7
        equipment: [bike]
        summary: Hold a comfortably hard pace and learn to stay there.
      - name: Rhythm Ride
        cover: 8
        equipment: [bike]
        summary: Pedal on the beat, in and out of the saddle.
      - name: Endurance Ride
        cover: 1
        equipment: [bike]
        summary: An even effort that builds the base for every other ride.
      - name: Summit Ride
        cover: 2
        equipment: [bike]
        summary: One long mountain road, broken into bends you can count.
      - name: Spin and Arms
        cover: 3
        equipment: [bike, dumbbells]
        summary: Cycling intervals with an upper-body track between them.
      - name: Interval Ride
        cover: 4
        equipment: [bike]
        summary: Matching blocks of work and rest that sharpen your fitness.
      - name: Countryside Spin
        cover: 5
        equipment: [bike]
        summary: Winding lanes and small rises, with plenty of time to breathe.
      - name: Ladder Climb
        cover: 6
        equipment: [bike]
        summary: Each effort is a little longer than the last, then you come back down.
      - name: Cadence Drills
        cover: 7
        equipment: [bike]
        summary: Smooth out your pedal stroke at slow, medium and quick speeds.
      - name: Club Ride
        cover: 8
        equipment: [bike]
        summary: Dance-floor anthems with jumps and runs on the choruses.

  - art: yoga
    discipline: yoga
    places: [home, gym]
    coaches: [Priya Nair, Camila Duarte, Grace Adeyemi]
    titles_by_intensity: *mindful
    chapters:
      - [Arrive and breathe, Centring]
      - [Sun salutations, Warm-up flow]
      - [Standing series, Main sequence]
      - [Floor series, Long holds]
      - [Final rest, Closing breath]
    themes:
      - name: Warrior Flow
        cover: 1
        equipment: [mat]
        summary: Grounded standing shapes that build strong legs and a steady gaze.
      - name: Heart Openers
        cover: 2
        equipment: [mat]
        summary: Backbends that make space across your chest and shoulders.
      - name: Breath and Flow
        cover: 3
        equipment: [mat]
        summary: Simple movements paced by your own breathing.
      - name: Balance Flow
        cover: 4
        equipment: [mat]
        summary: Find your footing in tree, eagle and half moon.
      - name: Hatha Yoga
        cover: 5
        equipment: [mat]
        summary: Classic postures, held long enough to explore each one.
      - name: Vinyasa
        cover: 6
        equipment: [mat]
        summary: A continuous sequence that links one breath to one movement.
      - name: Side Body Flow
        cover: 7
        equipment: [mat]
        summary: Long arcs and reaches that free your ribs and waist.
      - name: Sun Salutations
        cover: 8
        equipment: [mat]
        summary: Rounds of the traditional sequence to warm your whole body.
      - name: Standing Flow
        cover: 1
        equipment: [mat]
        summary: A practice that stays on your feet and off your wrists.
      - name: Dancer’s Flow
        cover: 2
        equipment: [mat]
        summary: Open your thighs and shoulders on the way to dancer pose.
      - name: Mindful Yoga
        cover: 3
        equipment: [mat]
        summary: Move with attention, then sit for a few quiet minutes.
      - name: Root and Rise
        cover: 4
        equipment: [mat]
        summary: Build each posture from the soles of your feet upwards.
      - name: Twists and Folds
        cover: 5
        equipment: [mat]
        summary: Wring out your spine and lengthen the backs of your legs.
      - name: Core Yoga
        cover: 6
        equipment: [mat]
        summary: Planks, boats and slow transitions for a supportive centre.
      - name: Moon Flow
        cover: 7
        equipment: [mat]
        summary: A circular, side-to-side sequence with a quiet mood.
      - name: Hip Flow
        cover: 8
        equipment: [mat]
        summary: Lunges and pigeon variations for hips that sit all day.

  - art: hiit
    discipline: hiit
    places: [home, gym]
    coaches: [Zara Mensah, Sofía Navarro, Leila Rahman]
    titles_by_intensity: *cardio
    chapters:
      - [Warm-up, Pulse raiser]
      - [Round one, First block]
      - [Round two, Second block]
      - [Finisher, Last round]
      - [Cool-down, Walk it out]
    themes:
      - name: Cardio Intervals
        cover: 1
        equipment: []
        summary: Knee drives and fast feet, with a rest after every effort.
      - name: Tabata
        cover: 2
        equipment: []
        summary: Twenty seconds on and ten off, eight times a block.
      - name: Cardio Boxing
        cover: 3
        equipment: []
        summary: Jabs, crosses and footwork in combinations that grow each round.
      - name: Leg Intervals
        cover: 4
        equipment: []
        summary: Squats and pulses against the clock.
      - name: Sprint Drills
        cover: 5
        equipment: []
        summary: Track-style drills that fit in the space of a doorway.
      - name: Skater Circuit
        cover: 6
        equipment: []
        summary: Side-to-side moves for your glutes, balance and breath.
      - name: Core Cardio
        cover: 7
        equipment: [mat]
        summary: Climbers and planks that work your middle as your pulse rises.
      - name: Kickboxing
        cover: 8
        equipment: []
        summary: Front kicks, knees and punches, with no contact and no kit.
      - name: Ladder HIIT
        cover: 1
        equipment: []
        summary: Add a rep each round, then count your way back down.
      - name: Total Body HIIT
        cover: 2
        equipment: []
        summary: Upper body, lower body and core take turns while you keep moving.
      - name: Punch and Move
        cover: 3
        equipment: []
        summary: Shadow-boxing rounds with bodyweight moves between them.
      - name: No-Jump HIIT
        cover: 4
        equipment: []
        summary: All of the effort with none of the impact, and quiet enough for a flat.
      - name: Speed Rounds
        cover: 5
        equipment: []
        summary: A new move every minute, so the time flies.
      - name: Pyramid HIIT
        cover: 6
        equipment: []
        summary: Intervals that lengthen to a peak and then get shorter.
      - name: Floor Circuit
        cover: 7
        equipment: [mat]
        summary: Crawls, bridges and planks in quick rotation.
      - name: Kick and Tone
        cover: 8
        equipment: []
        summary: Kicking combinations that challenge your legs and balance.

  - art: pilates
    discipline: pilates
    places: [home, gym]
    coaches: [Amara Okafor, Mei Tanaka, Sofía Navarro]
    titles_by_intensity: *mindful
    chapters:
      - [Breath and warm-up, Find neutral]
      - [Core activation, Abdominal series]
      - [Side body series, Back body series]
      - [Bridges and planks, Full-body flow]
      - [Cool-down, Roll down and rest]
    themes:
      - name: Classical Pilates
        cover: 1
        equipment: [mat]
        summary: The traditional mat order, from the hundred to the teaser.
      - name: Core Pilates
        cover: 2
        equipment: [mat]
        summary: Precise mat work for a strong centre and a back that feels supported.
      - name: Glute Pilates
        cover: 3
        equipment: [mat, band]
        summary: Bridges, clams and kicks for the muscles behind your hips.
      - name: Back Care Pilates
        cover: 4
        equipment: [mat]
        summary: Controlled moves that keep your spine strong and mobile.
      - name: Ring Pilates
        cover: 5
        equipment: [mat, ring]
        summary: A little resistance to wake your arms and inner thighs.
      - name: Side Kick Series
        cover: 6
        equipment: [mat]
        summary: Long, lean leg work with a steady waist.
      - name: Posture Pilates
        cover: 7
        equipment: [mat]
        summary: Swans and swimming to open your chest and lift your head.
      - name: Pilates Abs
        cover: 8
        equipment: [mat]
        summary: Curls, holds and balances that reach your deepest abdominals.
      - name: Pilates Flow
        cover: 1
        equipment: [mat]
        summary: One exercise melts into the next, with few pauses.
      - name: Plank Pilates
        cover: 2
        equipment: [mat]
        summary: Front and side planks, with options for your wrists.
      - name: Bridge Series
        cover: 3
        equipment: [mat]
        summary: Roll through your spine and strengthen your hamstrings.
      - name: Stability Pilates
        cover: 4
        equipment: [mat]
        summary: Stay still in the middle while your arms and legs move.
      - name: Pilates Sculpt
        cover: 5
        equipment: [mat, ring]
        summary: Small presses and pulses for your whole body.
      - name: Pilates Legs
        cover: 6
        equipment: [mat, band]
        summary: Circles, lifts and beats from hip to toe.
      - name: Spine Pilates
        cover: 7
        equipment: [mat]
        summary: Bend, arch and twist through your full range.
      - name: Mat Pilates
        cover: 8
        equipment: [mat]
        summary: A balanced class that gives everything a turn.

  - art: barre
    discipline: barre
    places: [home, gym]
    coaches: [Mei Tanaka, Amara Okafor, Jess Carter]
    titles_by_intensity: *resistance
    chapters:
      - [Warm-up, Pliés and tendus]
      - [Arm series, Upper body]
      - [Thigh work, At the barre]
      - [Seat work, Core and balance]
      - [Final stretch, Cool-down]
    themes:
      - name: Ballet Barre
        cover: 1
        equipment: [barre]
        summary: Tendus, battements and arabesques, with no dance experience needed.
      - name: Barre Sculpt
        cover: 2
        equipment: [barre]
        summary: Deep pliés and tiny pulses that make your thighs shake.
      - name: Barre Balance
        cover: 3
        equipment: [barre]
        summary: Rises and single-leg holds for strong feet and ankles.
      - name: Classic Barre
        cover: 4
        equipment: [barre]
        summary: Arms, thighs, seat and core, in the order you know.
      - name: Barre Glutes
        cover: 5
        equipment: [barre, band]
        summary: Lifts and attitudes that focus on your seat.
      - name: Plié and Pulse
        cover: 6
        equipment: [barre]
        summary: Small ranges and high repetitions, set to a steady beat.
      - name: Barre Legs
        cover: 7
        equipment: [barre]
        summary: Extensions and développés for long, capable legs.
      - name: Cardio Barre
        cover: 8
        equipment: [barre]
        summary: Bigger, quicker moves that lift your pulse without jumping.
      - name: Barre Lines
        cover: 1
        equipment: [barre]
        summary: Reach from fingertip to toe and hold the shape.
      - name: Barre Thighs
        cover: 2
        equipment: [barre]
        summary: Three positions that work your legs from every side.
      - name: Barre Core
        cover: 3
        equipment: [barre]
        summary: Standing and floor work for a lifted, steady centre.
      - name: Barre Arms
        cover: 4
        equipment: [barre, dumbbells]
        summary: Light weights and graceful ports de bras.
      - name: Lift and Lengthen
        cover: 5
        equipment: [barre]
        summary: Each strength set ends with a stretch for the same muscles.
      - name: Barre Fusion
        cover: 6
        equipment: [barre]
        summary: Ballet shapes mixed with Pilates control.
      - name: Barre Technique
        cover: 7
        equipment: [barre]
        summary: Slow down and refine your turnout, alignment and footwork.
      - name: Total Barre
        cover: 8
        equipment: [barre]
        summary: A head-to-toe class that leaves you standing taller.

  - art: strength
    discipline: strength
    places: [home]
    coaches: [Maya Johnson, Helen Brandt, Priya Nair]
    titles_by_intensity: *resistance
    chapters:
      - [Warm-up, Activation]
      - [First superset, Main lift]
      - [Second superset, Strength set]
      - [Core finisher, Last set]
      - [Cool-down, Stretch]
    themes:
      - name: Upper Body
        cover: 1
        equipment: [dumbbells]
        summary: Presses and rows for strong shoulders, arms and back.
      - name: Squat Strength
        cover: 2
        equipment: [dumbbells]
        summary: Goblet and split squats with time to get each rep right.
      - name: Leg Day
        cover: 3
        equipment: [dumbbells]
        summary: Lunges in every direction for powerful, stable legs.
      - name: Glutes and Hamstrings
        cover: 4
        equipment: [dumbbells]
        summary: Hinges and bridges for the back of your body.
      - name: Shoulder Sculpt
        cover: 5
        equipment: [dumbbells]
        summary: Raises and presses with light weights and careful form.
      - name: Back and Biceps
        cover: 6
        equipment: [dumbbells]
        summary: Pulling work that supports your posture.
      - name: Lower Body
        cover: 7
        equipment: [dumbbells, band]
        summary: Wide squats and banded steps for your hips and thighs.
      - name: Arms and Abs
        cover: 8
        equipment: [dumbbells, mat]
        summary: Curls and extensions, paired with core work on the mat.
      - name: Full Body Strength
        cover: 1
        equipment: [dumbbells]
        summary: One push, one pull, one squat and one hinge.
      - name: Dumbbell Circuit
        cover: 2
        equipment: [dumbbells]
        summary: Six lifts back to back, then a rest and another lap.
      - name: Lunge and Press
        cover: 3
        equipment: [dumbbells]
        summary: Combination lifts that train your legs and arms together.
      - name: Single-Leg Strength
        cover: 4
        equipment: [dumbbells]
        summary: Even out your left and right sides, and test your balance.
      - name: Chest and Shoulders
        cover: 5
        equipment: [dumbbells, mat]
        summary: Floor presses, flies and push-up practice.
      - name: Supersets
        cover: 6
        equipment: [dumbbells]
        summary: Opposite muscles take turns, so you do more in less time.
      - name: Glute Builder
        cover: 7
        equipment: [dumbbells, band]
        summary: Thrusts, squats and abductions with steady tension.
      - name: Arm Sculpt
        cover: 8
        equipment: [dumbbells]
        summary: Biceps, triceps and forearms, from every angle.

  - art: gym
    discipline: strength
    places: [gym]
    coaches: [Jess Carter, Leila Rahman, Freya Lindqvist]
    titles_by_intensity: *resistance
    chapters:
      - [Warm-up, Set up and warm up]
      - [Technique sets, Build-up sets]
      - [Main lift, Working sets]
      - [Accessories, Final superset]
      - [Cool-down, Rack and stretch]
    themes:
      - name: Barbell Squats
        cover: 1
        equipment: [barbell]
        summary: Set the rack, find your stance and squat with confidence.
      - name: Pulldowns and Rows
        cover: 2
        equipment: [machines, cables]
        summary: Vertical and horizontal pulls for a strong back.
      - name: Leg Press
        cover: 3
        equipment: [machines]
        summary: Adjust the seat, place your feet and push through a full range.
      - name: Cable Arms
        cover: 4
        equipment: [cables]
        summary: Pushdowns and curls with smooth, constant tension.
      - name: Deadlifts
        cover: 5
        equipment: [barbell]
        summary: Brace, hinge and stand tall with the bar close to your legs.
      - name: Bench Press
        cover: 6
        equipment: [bench, dumbbells]
        summary: Flat and incline presses for your chest and shoulders.
      - name: Back Builder
        cover: 7
        equipment: [bench, dumbbells]
        summary: Supported rows and pullovers that let you focus on form.
      - name: Cable Glutes
        cover: 8
        equipment: [cables]
        summary: Kickbacks and pull-throughs at a single station.
      - name: Barbell Legs
        cover: 1
        equipment: [barbell]
        summary: Back squats, split squats and calf raises in the rack.
      - name: Pull Day
        cover: 2
        equipment: [machines, cables]
        summary: Lats, upper back and biceps in one session.
      - name: Machine Circuit
        cover: 3
        equipment: [machines]
        summary: A lap of the main machines, with the settings explained.
      - name: Cable Circuit
        cover: 4
        equipment: [cables]
        summary: Press, row and rotate without leaving the cable tower.
      - name: Barbell Complex
        cover: 5
        equipment: [barbell]
        summary: Several lifts in a row with the same bar.
      - name: Push Day
        cover: 6
        equipment: [bench, dumbbells]
        summary: Chest, shoulders and triceps in one session.
      - name: Free Weights
        cover: 7
        equipment: [bench, dumbbells]
        summary: A bench and two dumbbells for a complete workout on a busy day.
      - name: Hips and Hamstrings
        cover: 8
        equipment: [cables, machines]
        summary: Curls, extensions and abductions for strong hips.

  - art: stretching
    discipline: stretching
    places: [home, gym]
    coaches: [Camila Duarte, Helen Brandt, Amara Okafor]
    titles_by_intensity: *mindful
    chapters:
      - [Settle in, Easy mobility]
      - [Upper body, Spine and shoulders]
      - [Hips and legs, Lower body]
      - [Long holds, Floor stretches]
      - [Rest, Closing breath]
    themes:
      - name: Side Stretch
        cover: 1
        equipment: [mat]
        summary: Seated reaches that make more room to breathe.
      - name: Hip Release
        cover: 2
        equipment: [mat]
        summary: Low lunges and figure fours for tight hips.
      - name: Runner’s Stretch
        cover: 3
        equipment: [mat]
        summary: Quads, calves and hip flexors, for after a run or a long walk.
      - name: Standing Stretch
        cover: 4
        equipment: []
        summary: Loosen up from head to toe without getting on the floor.
      - name: Hamstring Stretch
        cover: 5
        equipment: [mat]
        summary: Patient forward folds with a long, comfortable spine.
      - name: Chest Opener
        cover: 6
        equipment: [mat]
        summary: Undo the hunch with stretches for the front of your body.
      - name: Neck and Shoulders
        cover: 7
        equipment: []
        summary: Small, soothing movements where tension gathers most.
      - name: Splits Practice
        cover: 8
        equipment: [mat]
        summary: Work towards longer lines at your own speed.
      - name: Full Body Stretch
        cover: 1
        equipment: [mat]
        summary: Every major muscle gets a minute of attention.
      - name: Mobility Flow
        cover: 2
        equipment: [mat]
        summary: Circles and rocks that take each joint through its range.
      - name: Leg Stretch
        cover: 3
        equipment: [mat]
        summary: Ease tired legs after training or a day on your feet.
      - name: Desk Reset
        cover: 4
        equipment: []
        summary: Wrists, neck, back and hips, in your everyday clothes.
      - name: Back Release
        cover: 5
        equipment: [mat]
        summary: Folds and twists that leave your spine feeling long.
      - name: Spine Mobility
        cover: 6
        equipment: [mat]
        summary: Arch, round and rotate, one segment at a time.
      - name: Stretch and Breathe
        cover: 7
        equipment: [mat]
        summary: Long holds paired with slow, even breaths.
      - name: Flexibility
        cover: 8
        equipment: [mat]
        summary: Contract and relax to find a little more range each time.
