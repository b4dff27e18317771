- title: Lemon Chicken and Potato Traybake
  image: lemon-chicken-and-potato-traybake
  servings: 4
  minutes: 50
  steps:
    - Heat the oven to 200°C fan. Halve the {1 kg potatoes}, cut the {2 red onion} into wedges and roast with half of the {3 tbsp olive oil} for 15 minutes.
    - Chop the {4 garlic, 4 g rosemary, 4 g thyme} and rub over the {8 chicken thighs} with the remaining oil, salt and pepper.
    - Slice the {2 lemon} and add to the tray with the meat. Roast for 25 minutes, until golden and cooked through.
    - Scatter with the {60 g olives, 10 g parsley} and spoon over the juices.
  variations:
    - title: Greek Chicken and Feta Traybake
      swap: { rosemary: [dill], parsley: [80 g feta, 1 tsp oregano] }
    - title: Moroccan-Spiced Chicken Traybake
      swap: { parsley: [coriander, 20 g almonds] }
      steps:
        2: Crush the {4 garlic} and rub over the {8 chicken thighs} with the {1.5 tbsp ras el hanout}, the remaining oil and some salt.

- title: Salmon and Asparagus Traybake
  image: salmon-and-asparagus-traybake
  servings: 3
  minutes: 35
  steps:
    - Heat the oven to 200°C fan. Pat the {3 salmon} dry and season with salt and pepper.
    - Slice the {675 g potatoes} thickly, toss with the {1.5 tbsp olive oil} and roast for 20 minutes.
    - Add the fish to the tray with the {300 g asparagus, 150 g cherry tomatoes}. Slice the {1 lemon} and lay on top.
    - Roast for 12 minutes, until the fish flakes, then scatter with the {8 g dill}.
  variations:
    - title: Harissa Salmon and Green Bean Traybake
      swap: { asparagus: [green beans], dill: [coriander] }
      steps:
        1: Heat the oven to 200°C fan. Brush the {3 salmon} with the {1 tbsp harissa, 2 tsp honey}.
    - title: Trout, Caper and Almond Traybake
      swap: { salmon: [trout], dill: [dill, 1.5 tbsp capers, 25 g almonds] }

- title: Halloumi and Rainbow Vegetable Traybake
  image: halloumi-and-rainbow-vegetable-traybake
  servings: 2
  minutes: 40
  steps:
    - Heat the oven to 200°C fan. Cut the {1 red pepper, 1 yellow pepper, 1 courgette, 1 red onion} into chunks.
    - Toss with the {3 garlic, 1.5 tbsp olive oil, 1 tsp oregano} and roast for 20 minutes.
    - Slice the {200 g halloumi} and add with the {150 g cherry tomatoes, 30 g olives}. Roast for 10 minutes, then grill for 3, until golden.
    - Tear over the {8 g basil} and serve from the tray.
  variations:
    - title: Harissa and Honey Halloumi Traybake
      swap: { oregano: [1 tbsp harissa, 2 tsp honey], basil: [mint] }
    - title: Za’atar Tofu and Rainbow Vegetable Traybake
      swap: { halloumi: [360 g tofu], oregano: [1.5 tbsp za’atar], basil: [parsley] }

- title: Roasted Cauliflower and Chickpea Traybake
  image: roasted-cauliflower-and-chickpea-traybake
  servings: 3
  minutes: 40
  steps:
    - Heat the oven to 200°C fan. Cut the {1 cauliflower, 2 sweet potatoes, 1 red onion} into bite-sized pieces.
    - Toss with the {360 g chickpeas, 2 tbsp olive oil, 1 tbsp ras el hanout}, season and roast for 30 minutes, turning once.
    - Whisk the {3 tbsp tahini} with the juice of the {1 lemon} and enough water to make it pourable.
    - Drizzle over the tray and scatter with the {60 g pomegranate seeds, 10 g parsley}.
  variations:
    - title: Tikka Cauliflower Traybake with Lime Yogurt
      swap: { ras el hanout: [3 tbsp tikka paste], tahini: [180 g yogurt], lemon: [lime], parsley: [coriander] }
    - title: Shawarma Cauliflower and Squash Traybake
      swap: { sweet potatoes: [600 g squash], ras el hanout: [2 tsp cumin, 2 tsp paprika, 0.5 tsp cinnamon], parsley: [mint, 20 g pistachios] }

- title: Quinoa and Feta Stuffed Peppers
  image: quinoa-and-feta-stuffed-peppers
  servings: 2
  minutes: 40
  steps:
    - Heat the oven to 190°C fan. Halve and deseed each {2 red pepper, 1 yellow pepper}, rub with the {2 tsp olive oil} and roast for 15 minutes.
    - Cook the {90 g quinoa} as the packet directs.
    - Dice the {2 tomato} and mix with the {quinoa, 120 g black beans, 80 g sweetcorn, 1 tsp cumin}. Season and pile into the peppers.
    - Top with the {90 g feta} and bake for 15 minutes. Finish with the {5 g parsley}.
  variations:
    - title: Chipotle Rice and Cheddar Stuffed Peppers
      minutes: 50
      swap: { quinoa: [brown rice], cumin: [2 tsp chipotle paste], feta: [60 g Cheddar], parsley: [coriander] }
    - title: Bulgur, Lentil and Goat’s Cheese Peppers
      swap: { quinoa: [bulgur wheat], black beans: [Puy lentils], cumin: [oregano], feta: [goat’s cheese] }

- title: Black Bean Loaded Sweet Potatoes
  image: black-bean-loaded-sweet-potatoes
  servings: 2
  minutes: 50
  steps:
    - Heat the oven to 200°C fan. Prick the {2 sweet potatoes}, rub with the {1 tsp olive oil} and bake for 45 minutes, until soft.
    - Simmer the {240 g black beans, 100 g sweetcorn, 1 tsp cumin, 1 tsp paprika} with a splash of water for 5 minutes.
    - Dice the {2 tomato, 0.5 avocado} and toss with the juice of the {1 lime} and a pinch of salt.
    - Split the potatoes, fill with the hot mixture and the salsa, and top with the {100 g yogurt, 5 g coriander}.
  variations:
    - title: Vegan Chipotle Loaded Sweet Potatoes
      swap: { paprika: [2 tsp chipotle paste], yogurt: [soya yogurt, 15 g pumpkin seeds] }
    - title: Harissa Lentil Loaded Sweet Potatoes
      swap: { black beans: [Puy lentils], paprika: [2 tsp harissa], coriander: [mint] }

- title: Tomato and Mozzarella Courgette Boats
  image: tomato-and-mozzarella-courgette-boats
  servings: 2
  minutes: 40
  steps:
    - Heat the oven to 200°C fan. Halve each {3 courgette} lengthways and scoop out the middle. Brush with half of the {1.5 tbsp olive oil} and bake for 12 minutes.
    - Chop the scooped flesh with the {2 garlic} and fry in the remaining oil for 5 minutes. Add the {250 g passata, 1 tsp oregano} and simmer until thick.
    - Fill the shells. Slice the {150 g mozzarella, 120 g cherry tomatoes}, lay on top and bake for 15 minutes.
    - Scatter with the {25 g pine nuts, 8 g basil}.
  variations:
    - title: Lentil Ragù Courgette Boats
      swap: { passata: [passata, 180 g Puy lentils], mozzarella: [125 g mozzarella], pine nuts: [10 g pine nuts] }
    - title: Turkey Bolognese Courgette Boats
      swap: { mozzarella: [100 g mozzarella], pine nuts: [10 g pine nuts] }
      steps:
        2: Brown the {250 g turkey mince} in the remaining oil. Chop and add the scooped flesh and the {2 garlic}, then simmer with the {250 g passata, 1 tsp oregano} for 10 minutes.

- title: Couscous Stuffed Aubergine with Pomegranate
  image: couscous-stuffed-aubergine-with-pomegranate
  servings: 2
  minutes: 45
  steps:
    - Heat the oven to 200°C fan. Halve the {2 aubergines}, score the flesh and brush with the {1.5 tbsp olive oil, 2 tsp ras el hanout}. Roast for 35 minutes.
    - Prepare the {80 g couscous} as the packet directs.
    - Scoop out the soft flesh and chop with the {10 g parsley, 5 g mint}. Mix with the {couscous, 120 g chickpeas} and the juice of the {0.5 lemon}.
    - Season, pile into the skins and top with the {60 g feta, 50 g pomegranate seeds}.
  variations:
    - title: Quinoa and Tahini Stuffed Aubergine
      swap: { couscous: [quinoa], feta: [2 tbsp tahini], ras el hanout: [za’atar] }
    - title: Harissa Aubergine with Bulgur and Goat’s Cheese
      swap: { couscous: [bulgur wheat], ras el hanout: [1 tbsp harissa], feta: [goat’s cheese] }
