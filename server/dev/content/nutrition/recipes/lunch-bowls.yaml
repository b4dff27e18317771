- title: Salmon and Avocado Poke Bowl
  image: salmon-and-avocado-poke-bowl
  servings: 2
  minutes: 25
  steps:
    - Cook the {100 g sushi rice} as the packet directs, then fold in the {1 tbsp rice vinegar}. Boil the {80 g edamame} for 3 minutes.
    - Cut the {2 salmon} into cubes and toss with the {1.5 tbsp tamari, 1 tsp sesame oil}.
    - Sear the cubes in a hot non-stick pan for 4 minutes, turning gently, until glazed and cooked through.
    - Thinly slice the {80 g red cabbage, 0.5 cucumber, 0.5 avocado, 40 g radishes, 2 spring onions}.
    - Arrange everything in bowls, sprinkle with the {2 tsp sesame seeds} and serve with wedges of the {0.5 lime}.
  variations:
    - title: Sriracha Salmon and Brown Rice Bowl
      minutes: 35
      swap: { sushi rice: [brown rice], sesame oil: [2 tsp sriracha, 1 tsp honey] }
    - title: Miso Trout Poke Bowl
      swap: { salmon: [trout], tamari: [1 tbsp miso, 1 tsp maple syrup] }

- title: Sweet Potato and Chickpea Quinoa Bowl
  image: sweet-potato-and-chickpea-quinoa-bowl
  servings: 3
  minutes: 35
  steps:
    - Heat the oven to 200°C fan. Cube the {2 sweet potatoes} and toss with the {240 g chickpeas, 1 tbsp olive oil, 2 tsp paprika}. Season and roast for 25 minutes.
    - Simmer the {130 g quinoa} for 12 minutes, adding the {100 g kale} for the last 2. Drain well.
    - Whisk the {2 tbsp tahini} with the juice of the {1 lemon} and enough water to make it pourable.
    - Slice the {120 g red cabbage, 1 avocado}. Arrange everything in bowls, dress and top with the {50 g pomegranate seeds, 5 g parsley}.
  variations:
    - title: Harissa Sweet Potato and Bulgur Bowl
      swap: { paprika: [1 tbsp harissa], quinoa: [bulgur wheat], parsley: [mint] }
    - title: Sweet Potato Bowl with Miso Tahini Dressing
      swap: { paprika: [1 tsp ground ginger], tahini: [tahini, 1 tbsp miso], lemon: [lime], parsley: [coriander] }

- title: Chicken Burrito Bowl
  image: chicken-burrito-bowl
  servings: 2
  minutes: 30
  steps:
    - Cook the {90 g brown rice} as the packet directs, adding the {80 g sweetcorn, 120 g black beans} for the last 3 minutes.
    - Rub the {2 chicken} with the {2 tsp olive oil, 1 tsp paprika, 1 tsp cumin} and a pinch of salt.
    - Griddle for 6 to 7 minutes a side, until charred and cooked through. Rest briefly, then slice.
    - Chop the {1 lettuce, 2 tomato, 0.5 avocado, 5 g coriander}. Arrange everything in bowls and squeeze over the {1 lime}.
  variations:
    - title: Chipotle Chicken and Quinoa Bowl
      swap: { brown rice: [quinoa], paprika: [1 tbsp chipotle paste, 1 tsp honey] }
    - title: Smoky Tempeh Burrito Bowl
      swap: { chicken: [200 g tempeh], cumin: [cumin, 1 tbsp tamari] }

- title: Falafel and Couscous Bowl
  image: falafel-and-couscous-bowl
  servings: 2
  minutes: 35
  steps:
    - Heat the oven to 200°C fan. Pulse the {240 g chickpeas, 1 garlic, 15 g parsley, 2 tsp cumin, 2 tbsp gram flour} with a good pinch of salt to a coarse paste.
    - Roll into walnut-sized balls, brush with the {1 tbsp olive oil} and bake for 20 minutes, turning once.
    - Prepare the {90 g couscous} as the packet directs and fluff with the juice of the {0.5 lemon}.
    - Slice the {0.5 cucumber, 120 g cherry tomatoes, 0.25 red onion}. Pile everything into bowls with the {40 g spinach, 60 g hummus, 20 g olives}.
  variations:
    - title: Pea and Mint Falafel with Quinoa
      swap: { chickpeas: [180 g chickpeas, 80 g peas], parsley: [10 g mint], couscous: [quinoa] }
    - title: Harissa Falafel and Bulgur Bowl
      swap: { cumin: [1 tbsp harissa], parsley: [coriander], couscous: [bulgur wheat] }

- title: Greek Salad
  image: greek-salad
  servings: 2
  minutes: 15
  steps:
    - Thinly slice the {0.5 red onion} and soak in the juice of the {0.5 lemon} for 10 minutes.
    - Cut the {1 cucumber, 250 g cherry tomatoes, 1 lettuce} into chunky pieces.
    - Toss with the {red onion} and its juice, then add the {60 g olives, 2 tbsp olive oil, 1 tsp oregano}.
    - Break the {140 g feta} over the top and finish with the {5 g parsley} and black pepper.
  variations:
    - title: Greek Salad with Butter Beans
      swap: { olives: [240 g butter beans, 40 g olives], feta: [100 g feta], parsley: [dill] }
    - title: Vegan Greek Salad with Marinated Tofu
      minutes: 25
      steps:
        4: Cube the {280 g tofu} and marinate for 10 minutes in the {1 tbsp wine vinegar, 1 tbsp nutritional yeast} with plenty of salt. Scatter over with the {5 g parsley}.

- title: Grilled Chicken Caesar Salad
  image: grilled-chicken-caesar-salad
  servings: 2
  minutes: 25
  steps:
    - Heat the oven to 180°C fan. Cube the {2 sourdough}, toss with half of the {1 tbsp olive oil} and bake for 8 minutes.
    - Boil the {2 eggs} for 7 minutes, then cool, peel and halve.
    - Season the {2 chicken}, rub with the remaining oil and griddle for 6 to 7 minutes a side, until cooked through. Slice.
    - Blend the {80 g yogurt, 2 anchovies, 1 garlic, 1 tsp mustard} with the juice of the {0.5 lemon}.
    - Tear the {2 lettuce} and toss with the dressing. Add the croutons, {eggs, chicken}, and shave over the {20 g Parmesan}.
  variations:
    - title: Chipotle Chicken Caesar Salad
      swap: { mustard: [2 tsp chipotle paste], lemon: [1 lime], sourdough: [gluten-free bread] }
    - title: Turkey Caesar with Caper Dressing
      swap: { chicken: [turkey], anchovies: [1 tbsp capers], sourdough: [rye bread] }

- title: Beetroot, Orange and Goat’s Cheese Salad
  image: beetroot-orange-and-goats-cheese-salad
  servings: 2
  minutes: 15
  steps:
    - Toast the {30 g walnuts} in a dry pan for 3 minutes.
    - Peel and slice the {2 orange} over a bowl. Whisk the juice that collects with the {1 tbsp olive oil, 2 tsp balsamic vinegar}.
    - Cut the {250 g beetroot} into wedges. Toss the {50 g rocket, 50 g spinach} in the dressing and lay the {beetroot, orange} on top.
    - Crumble over the {90 g goat’s cheese} and finish with the {walnuts, 40 g pomegranate seeds, 3 g basil}.
  variations:
    - title: Beetroot, Lentil and Feta Salad
      swap: { spinach: [160 g Puy lentils], goat’s cheese: [70 g feta], basil: [mint] }
    - title: Beetroot, Watercress and Hazelnut Salad
      swap: { rocket: [watercress], walnuts: [hazelnuts], balsamic vinegar: [1 tsp mustard, 1 tsp honey] }

- title: Seared Tuna Niçoise Salad
  image: seared-tuna-nicoise-salad
  servings: 2
  minutes: 30
  steps:
    - Halve the {300 g potatoes} and boil for 15 minutes, adding the {140 g green beans} for the last 4.
    - Boil the {2 eggs} for 7 minutes, then cool, peel and halve.
    - Season the {2 tuna} and sear in a very hot non-stick pan for 2 minutes a side. Slice thickly.
    - Whisk the {1.5 tbsp olive oil, 1 tbsp wine vinegar, 1 tsp mustard} and toss with the warm vegetables.
    - Tear the {1 lettuce} onto plates and arrange everything on top with the {120 g cherry tomatoes, 30 g olives, 3 g basil}.
  variations:
    - title: Sesame Tuna Niçoise
      swap: { olive oil: [sesame oil], wine vinegar: [rice vinegar], mustard: [1 tbsp tamari], basil: [2 tsp sesame seeds] }
    - title: Tuna Niçoise with Harissa and Caper Dressing
      swap: { mustard: [2 tsp harissa, 1 tbsp capers], basil: [parsley] }
