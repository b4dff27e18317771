- title: Classic Hummus with Pitta
  image: classic-hummus-with-pitta
  servings: 4
  minutes: 10
  steps:
    - Set aside a spoonful of the {240 g chickpeas}. Blend the rest with the {2 tbsp tahini, 1 garlic, 0.5 tsp cumin} and the juice of the {1 lemon}.
    - With the motor running, add cold water a spoonful at a time until pale and smooth. Season.
    - Swirl into a bowl and top with the reserved spoonful and the {1 tbsp olive oil, 0.25 tsp chilli flakes, 3 g parsley}.
    - Toast the {3 pittas} and cut into triangles for dipping.
  variations:
    - title: Butter Bean and Za’atar Dip
      swap: { chickpeas: [butter beans], chilli flakes: [2 tsp za’atar] }
    - title: Hummus with Harissa and Pine Nuts
      swap: { chilli flakes: [2 tsp harissa, 15 g pine nuts], parsley: [mint] }

- title: Guacamole with Baked Tortilla Chips
  image: guacamole-with-baked-tortilla-chips
  servings: 4
  minutes: 15
  steps:
    - Heat the oven to 180°C fan. Brush the {8 corn tortillas} with the {2 tsp olive oil}, cut into triangles and bake for 8 to 10 minutes, until crisp.
    - Roughly mash the {2 avocado} with the juice of the {1 lime} and a good pinch of salt.
    - Finely chop the {1 tomato, 0.5 red onion, 10 g coriander} and fold in. Serve with the chips.
  variations:
    - title: Pea and Mint Guacamole
      swap: { coriander: [mint] }
      steps:
        2: Boil the {200 g peas} for 3 minutes and cool under the tap. Crush with the {1 avocado}, the juice of the {1 lime} and a good pinch of salt.
    - title: Chilli Guacamole with Smoky Chips
      swap: { olive oil: [olive oil, 1 tsp paprika], tomato: [tomato, 1 chilli] }

- title: Beetroot Hummus with Seeded Crackers
  image: beetroot-hummus-with-seeded-crackers
  servings: 4
  minutes: 10
  steps:
    - Blend the {180 g beetroot, 240 g chickpeas, 1 tbsp tahini, 1 garlic} with the juice of the {0.5 lemon} until smooth. Season.
    - Spoon into a bowl and top with the {30 g feta, 10 g pistachios, 1 tsp sesame seeds, 2 g mint}.
    - Slice the {0.5 cucumber} and serve alongside with the {80 g crackers}.
  variations:
    - title: Beetroot and Horseradish Dip
      swap: { chickpeas: [butter beans], garlic: [1 tbsp horseradish], feta: [goat’s cheese], mint: [dill] }
    - title: Vegan Beetroot, Cumin and Walnut Hummus
      swap: { garlic: [garlic, 1 tsp cumin], feta: [soya yogurt], pistachios: [20 g walnuts] }

- title: Tzatziki with Crunchy Vegetables
  image: tzatziki-with-crunchy-vegetables
  servings: 2
  minutes: 15
  steps:
    - Grate half of the {1 cucumber}, sprinkle with salt and squeeze dry in a clean tea towel.
    - Finely chop the {1 garlic, 5 g dill} and stir into the {220 g yogurt} with the grated {cucumber} and the juice of the {0.5 lemon}.
    - Cut the rest of the {cucumber} and the {2 carrot} into sticks.
    - Finish the dip with the {1 tsp olive oil} and serve with the sticks and the {60 g radishes, 80 g cherry tomatoes, 20 g olives}.
  variations:
    - title: Vegan Mint Raita with Crudités
      swap: { yogurt: [260 g soya yogurt], dill: [mint], olive oil: [olive oil, 0.5 tsp cumin] }
    - title: Whipped Feta Tzatziki
      steps:
        2: Blend the {50 g feta, 180 g skyr, 1 garlic} with the juice of the {0.5 lemon}. Chop the {5 g dill} and fold in with the grated {cucumber}.

- title: Cacao and Hazelnut Energy Bites
  image: cacao-and-hazelnut-energy-bites
  servings: 6
  minutes: 35
  steps:
    - Soak the {180 g dates} in hot water for 5 minutes and drain.
    - Pulse the {90 g hazelnuts} until finely chopped, and set a quarter aside.
    - Add the {dates, 3 tbsp cacao, 20 g chocolate} with a pinch of salt and blend until the mixture clumps.
    - Roll into two balls per serving, coat in the reserved nuts and chill for 20 minutes. They keep for a week in the fridge.
  variations:
    - title: Mocha Hazelnut Bites
      swap: { cacao: [cacao, 2 tsp espresso powder] }
    - title: Walnut Brownie Bites
      swap: { hazelnuts: [walnuts], chocolate: [chocolate, 1 tsp vanilla] }

- title: Apricot and Coconut Energy Bites
  image: apricot-and-coconut-energy-bites
  servings: 6
  minutes: 35
  steps:
    - Soak the {200 g apricots} in hot water for 5 minutes and drain.
    - Blend with the {70 g cashews, 40 g oats} and half of the {50 g coconut} until sticky.
    - Roll into two balls per serving and coat in the remaining {coconut}.
    - Chill for 20 minutes. They keep for a week in the fridge.
  variations:
    - title: Apricot, Ginger and Turmeric Bites
      swap: { oats: [gluten-free oats, 1 tsp ground ginger, 0.5 tsp turmeric] }
    - title: Carrot Cake Energy Bites
      swap: { cashews: [60 g walnuts, 1 carrot, 1 tsp cinnamon], oats: [60 g oats] }

- title: Peanut Butter and Oat Energy Bites
  image: peanut-butter-and-oat-energy-bites
  servings: 6
  minutes: 30
  steps:
    - Stir the {6 tbsp peanut butter, 2.5 tbsp honey} together until smooth.
    - Finely chop the {25 g chocolate, 20 g peanuts} and mix in with the {100 g oats}. Add a spoonful of water if it feels crumbly.
    - Roll into two balls per serving with damp hands.
    - Chill for 20 minutes. They keep for a week in the fridge.
  variations:
    - title: Almond Cookie Dough Bites
      swap: { peanut butter: [almond butter], honey: [maple syrup, 1 tsp vanilla], peanuts: [almonds], oats: [gluten-free oats] }
    - title: Peanut, Cinnamon and Flaxseed Bites
      swap: { oats: [80 g oats, 3 tbsp flaxseed, 1 tsp cinnamon], honey: [maple syrup] }

- title: Matcha and Pistachio Energy Bites
  image: matcha-and-pistachio-energy-bites
  servings: 6
  minutes: 35
  steps:
    - Pulse the {70 g pistachios} until finely chopped, and set a third aside.
    - Add the {70 g cashews, 130 g dates, 2 tsp matcha} and blend until the mixture holds together, adding a spoonful of water if needed.
    - Roll into two balls per serving and coat in the reserved nuts.
    - Chill for 20 minutes and serve with the {150 g raspberries}.
  variations:
    - title: Matcha and Coconut Bites
      swap: { cashews: [40 g cashews, 40 g coconut] }
    - title: Pistachio, Pumpkin Seed and Cardamom Bites
      swap: { cashews: [pumpkin seeds], matcha: [0.5 tsp cardamom] }
