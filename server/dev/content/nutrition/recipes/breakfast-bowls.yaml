- title: Berry and Almond Porridge
  image: berry-and-almond-porridge
  servings: 2
  minutes: 10
  steps:
    - Put the {90 g oats, 450 ml milk} in a pan with a pinch of salt. Simmer for 5 minutes, stirring, until creamy.
    - Meanwhile, warm the {100 g raspberries, 2 tsp honey} in a small pan, crushing the fruit into a loose compote.
    - Spoon the porridge into bowls and swirl the compote through it.
    - Slice the {80 g strawberries} and arrange on top with the {60 g blueberries, 20 g almonds, 2 tsp chia seeds}.
  variations:
    - title: Vegan Vanilla Berry Porridge
      swap: { milk: [soya milk, 1 tsp vanilla], honey: [maple syrup] }
    - title: Berry Protein Porridge
      swap: { oats: [gluten-free oats] }
      steps:
        3: Let the porridge cool for a minute, then beat in the {40 g protein powder} with a splash of water. Spoon into bowls and swirl in the compote.

- title: Banana and Peanut Butter Porridge
  image: banana-and-peanut-butter-porridge
  servings: 2
  minutes: 10
  steps:
    - Mash half of the {2 banana} in a pan and slice the rest.
    - Add the {80 g oats, 400 ml milk} to the pan and simmer for 5 minutes, stirring often.
    - Divide between bowls and swirl in the {1.5 tbsp peanut butter}.
    - Chop the {10 g pecans, 10 g chocolate} and scatter over with the sliced {banana} and the {1 tsp chia seeds}.
  variations:
    - title: Banana Bread Porridge
      swap: { milk: [almond milk, 1 tsp cinnamon, 1 tsp vanilla], peanut butter: [almond butter], pecans: [20 g walnuts] }
    - title: Banana and Tahini Porridge
      swap: { oats: [gluten-free oats], milk: [soya milk, 0.25 tsp cardamom], peanut butter: [tahini] }

- title: Apple and Cinnamon Porridge
  image: apple-and-cinnamon-porridge
  servings: 2
  minutes: 12
  steps:
    - Core the {2 apple}. Grate half of the fruit and thinly slice the rest.
    - Simmer the grated fruit with the {80 g oats, 400 ml milk, 1 tsp cinnamon} for 6 minutes, stirring, until thick.
    - Toast the {20 g walnuts, 10 g pumpkin seeds} in a dry pan for 2 minutes.
    - Spoon the porridge into bowls, fan the sliced {apple} on top and finish with the nuts and seeds.
  variations:
    - title: Pear and Cardamom Porridge
      swap: { apple: [pear], cinnamon: [0.5 tsp cardamom] }
    - title: Vegan Apple Pie Porridge
      swap: { oats: [gluten-free oats], milk: [soya milk, 2 tsp maple syrup, 0.5 tsp ground ginger], walnuts: [pecans] }

- title: Chocolate Cherry Porridge
  image: chocolate-cherry-porridge
  servings: 2
  minutes: 12
  steps:
    - Whisk the {1.5 tbsp cacao, 400 ml milk, 2 tsp maple syrup} in a pan until smooth.
    - Add the {80 g oats} and simmer for 5 minutes, stirring, until glossy.
    - Stone the {140 g cherries} and chop the {15 g hazelnuts, 10 g chocolate}.
    - Spoon into bowls and top with the {60 g yogurt, cherries, hazelnuts, chocolate, 5 g coconut}.
  variations:
    - title: Cherry Mocha Porridge
      swap: { cacao: [cacao, 2 tsp espresso powder] }
    - title: Vegan Black Forest Porridge
      swap: { milk: [soya milk, 1 tsp vanilla], yogurt: [coconut yogurt] }

- title: Fig, Honey and Pistachio Yogurt Bowl
  image: fig-honey-and-pistachio-yogurt-bowl
  servings: 2
  minutes: 5
  steps:
    - Beat the {350 g yogurt} until smooth and divide between bowls.
    - Quarter the {3 figs} and arrange on top with the {80 g blackberries}.
    - Chop the {30 g pistachios, 2 g mint}, scatter over and drizzle with the {1 tbsp honey}.
  variations:
    - title: Fig and Cardamom Skyr Bowl
      swap: { yogurt: [400 g skyr, 0.25 tsp cardamom] }
    - title: Grilled Fig and Maple Breakfast Bowl
      minutes: 12
      swap: { yogurt: [400 g soya yogurt], honey: [maple syrup] }
      steps:
        2: Halve the {4 figs} and grill, cut side up, for 5 minutes until bubbling. Arrange on top with the {80 g blackberries}.

- title: Strawberry Granola Yogurt Bowl
  image: strawberry-granola-yogurt-bowl
  servings: 2
  minutes: 8
  steps:
    - Slice the {160 g strawberries}, toss with the {2 tsp honey} and leave for 5 minutes to turn juicy.
    - Beat the {350 g yogurt} until smooth and divide between bowls.
    - Top with the {strawberries, 60 g blueberries, 60 g granola, 10 g almonds}, then spoon over the juices.
  variations:
    - title: Strawberry Cheesecake Breakfast Bowl
      swap: { yogurt: [300 g skyr, 60 g cream cheese, 1 tsp vanilla] }
    - title: Vegan Strawberry Crunch Bowl
      swap: { yogurt: [soya yogurt], honey: [maple syrup], granola: [gluten-free granola] }

- title: Peach and Raspberry Yogurt Bowl
  image: peach-and-raspberry-yogurt-bowl
  servings: 2
  minutes: 5
  steps:
    - Crush half of the {120 g raspberries} with a fork and ripple through the {350 g yogurt}.
    - Stone the {2 peach} and cut into thin wedges.
    - Divide the rippled mixture between bowls and top with the {peach, 50 g granola, 15 g almonds} and the remaining berries.
  variations:
    - title: Griddled Peach Melba Bowl
      minutes: 12
      steps:
        2: Stone the {2 peach}, cut into wedges and brush with the {2 tsp honey}. Griddle for 2 minutes a side.
    - title: Nectarine and Raspberry Skyr Bowl
      swap: { peach: [nectarine], yogurt: [400 g skyr] }

- title: Kiwi and Passion Fruit Yogurt Bowl
  image: kiwi-and-passion-fruit-yogurt-bowl
  servings: 2
  minutes: 10
  steps:
    - Stir the {1 tbsp chia seeds} into the {320 g yogurt} and leave for 5 minutes to thicken.
    - Peel and slice the {2 kiwi, 0.5 mango}.
    - Spoon into bowls, add the fruit and sprinkle with the {40 g granola, 10 g coconut}.
    - Halve the {2 passion fruit} and scoop the pulp over the top.
  variations:
    - title: Tropical Coconut Yogurt Bowl
      swap: { yogurt: [280 g coconut yogurt], granola: [gluten-free granola] }
    - title: Kiwi, Pineapple and Ginger Skyr Bowl
      swap: { yogurt: [400 g skyr], mango: [140 g pineapple], chia seeds: [chia seeds, 0.5 tsp ground ginger] }

- title: Açaí Berry Smoothie Bowl
  image: acai-berry-smoothie-bowl
  servings: 2
  minutes: 10
  steps:
    - Slice the {2 banana, 80 g strawberries}.
    - Blend half of the {banana} with the {200 g açaí, 150 g frozen berries, 120 ml almond milk} until thick enough to hold a spoon upright.
    - Scrape into cold bowls and top with rows of the sliced fruit and the {50 g blueberries, 50 g granola, 15 g pumpkin seeds, 10 g coconut}.
  variations:
    - title: Açaí Protein Bowl
      swap: { almond milk: [150 ml milk, 50 g protein powder] }
    - title: Peanut Butter Açaí Bowl
      swap: { almond milk: [soya milk, 2 tbsp peanut butter], granola: [gluten-free granola] }

- title: Green Kiwi Smoothie Bowl
  image: green-kiwi-smoothie-bowl
  servings: 2
  minutes: 10
  steps:
    - Peel and slice the {3 kiwi, 2 banana}, and set a third aside for the top.
    - Blend the rest with the {60 g spinach, 120 g frozen mango, 150 g yogurt} until completely smooth.
    - Pour into bowls and top with the reserved fruit and the {40 g blueberries, 40 g raspberries, 40 g granola, 10 g pumpkin seeds, 2 tsp chia seeds}.
  variations:
    - title: Matcha and Kiwi Smoothie Bowl
      swap: { yogurt: [soya yogurt, 1 tsp matcha] }
    - title: Avocado and Mint Smoothie Bowl
      swap: { yogurt: [0.5 avocado, 5 g mint, 120 ml almond milk] }

- title: Mango and Pineapple Smoothie Bowl
  image: mango-and-pineapple-smoothie-bowl
  servings: 2
  minutes: 10
  steps:
    - Cut the {200 g pineapple} into small wedges.
    - Blend half of it with the {300 g frozen mango, 200 g yogurt}, adding a splash of water only if the blades stick.
    - Spoon into bowls and top with the remaining {pineapple} and the {40 g granola, 50 g raspberries, 10 g coconut, 2 tsp chia seeds}.
    - Halve the {1 passion fruit} and serve on top.
  variations:
    - title: Golden Turmeric Mango Bowl
      swap: { yogurt: [coconut yogurt, 0.5 tsp turmeric, 0.5 tsp ground ginger] }
    - title: Mango Lassi Smoothie Bowl
      swap: { yogurt: [150 g skyr, 100 ml kefir, 0.25 tsp cardamom], granola: [gluten-free granola] }

- title: Raspberry and Coconut Smoothie Bowl
  image: raspberry-and-coconut-smoothie-bowl
  servings: 2
  minutes: 10
  steps:
    - Slice the {2 banana}.
    - Blend half of the slices with the {250 g frozen raspberries, 180 g coconut yogurt} until thick and smooth.
    - Divide between bowls and top with the remaining {banana} and the {60 g blackberries, 15 g pistachios, 10 g almonds, 10 g coconut}.
  variations:
    - title: Raspberry and Vanilla Skyr Smoothie Bowl
      swap: { coconut yogurt: [320 g skyr, 1 tsp vanilla] }
    - title: Raspberry and Beetroot Smoothie Bowl
      swap: { coconut yogurt: [soya yogurt, 70 g beetroot, 2 tsp maple syrup] }
