- title: Turkey Meatball Spaghetti
  image: turkey-meatball-spaghetti
  servings: 4
  minutes: 35
  steps:
    - Mix the {500 g turkey mince, 30 g oats, 2 tsp oregano} with salt and pepper and roll into walnut-sized balls.
    - Brown in the {1 tbsp olive oil} for 6 minutes. Finely chop the {1 onion, 3 garlic}, add to the pan and soften for 4 minutes.
    - Add the {500 g passata, 200 g cherry tomatoes} and simmer for 15 minutes, until the meatballs are cooked through.
    - Boil the {300 g spaghetti} until just tender and toss with the sauce. Grate over the {30 g Parmesan} and add the {10 g basil}.
  variations:
    - title: Beef Meatball Spaghetti with Chilli
      swap: { turkey mince: [beef mince], garlic: [garlic, 1 chilli] }
    - title: Gluten-Free Smoky Pork Meatball Pasta
      swap: { turkey mince: [pork mince], oats: [gluten-free oats], oregano: [paprika], spaghetti: [gluten-free pasta], basil: [parsley] }

- title: Pesto Tagliatelle with Cherry Tomatoes
  image: pesto-tagliatelle-with-cherry-tomatoes
  servings: 2
  minutes: 20
  steps:
    - Toast the {25 g pine nuts} in a dry pan and tip out. Blister the {200 g cherry tomatoes} in the same pan for 4 minutes.
    - Blend most of the nuts with the {40 g basil, 1 garlic, 30 g Parmesan, 1.5 tbsp olive oil} and a pinch of salt.
    - Boil the {160 g tagliatelle} until just tender, and keep a cup of the water.
    - Toss the pasta with the pesto and enough of the water to make it silky. Top with the tomatoes and the remaining nuts.
  variations:
    - title: Rocket and Walnut Pesto Tagliatelle
      swap: { pine nuts: [walnuts], basil: [40 g rocket, 10 g basil] }
    - title: Vegan Cashew Pesto Pasta
      swap: { pine nuts: [40 g cashews], Parmesan: [3 tbsp nutritional yeast], tagliatelle: [gluten-free pasta] }

- title: Penne Arrabbiata with Olives
  image: penne-arrabbiata-with-olives
  servings: 2
  minutes: 25
  steps:
    - Thinly slice the {3 garlic, 1 chilli} and cook gently in the {1.5 tbsp olive oil} until soft.
    - Add the {400 g chopped tomatoes, 50 g olives}, season and simmer for 15 minutes, until thick.
    - Boil the {170 g penne} until just tender and toss with the sauce and a splash of the cooking water.
    - Serve topped with the {20 g Parmesan, 5 g basil}.
  variations:
    - title: Penne Puttanesca
      swap: { chilli: [chilli, 4 anchovies], olives: [olives, 1 tbsp capers], basil: [parsley] }
    - title: Red Lentil Penne Arrabbiata
      swap: { penne: [lentil penne], Parmesan: [3 tbsp nutritional yeast] }

- title: Lemon Prawn and Pea Farfalle
  image: lemon-prawn-and-pea-farfalle
  servings: 2
  minutes: 20
  steps:
    - Boil the {160 g farfalle} until just tender, adding the {140 g peas} for the last 3 minutes. Keep a cup of the water.
    - Slice the {2 garlic} and sizzle in the {1.5 tbsp olive oil} with the {0.5 tsp chilli flakes}.
    - Add the {250 g prawns} and cook for 3 minutes, until pink throughout.
    - Toss in the pasta with the zest and juice of the {1 lemon} and a splash of the water. Fold in the {40 g rocket, 5 g parsley}.
  variations:
    - title: Creamy Prawn and Dill Farfalle
      swap: { olive oil: [2 tsp olive oil], rocket: [70 g crème fraîche, 40 g spinach], parsley: [dill] }
    - title: Prawn, Mint and Feta Farfalle
      swap: { olive oil: [1 tbsp olive oil], parsley: [mint, 40 g feta] }

- title: Baked Salmon with Quinoa and Broccoli
  image: baked-salmon-with-quinoa-and-broccoli
  servings: 2
  minutes: 25
  steps:
    - Heat the oven to 180°C fan. Simmer the {100 g quinoa} for 12 minutes, then drain.
    - Brush the {2 salmon} with the {1 tsp olive oil}, season and bake for 12 to 14 minutes, until it flakes.
    - Steam the {250 g broccoli, 60 g edamame} for 4 minutes.
    - Chop the {5 g parsley, 5 g dill} and stir through the {quinoa}. Serve with the fish, the greens and wedges of the {1 lemon}.
  variations:
    - title: Miso-Glazed Salmon with Broccoli
      swap: { olive oil: [1 tbsp miso, 1 tsp honey], parsley: [2 spring onions], dill: [coriander], lemon: [lime] }
    - title: Honey Mustard Trout with Herby Bulgur
      swap: { salmon: [trout], quinoa: [120 g bulgur wheat], olive oil: [olive oil, 2 tsp mustard, 2 tsp honey] }

- title: Grilled Chicken with Sweet Potato and Green Beans
  image: grilled-chicken-with-sweet-potato-and-green-beans
  servings: 2
  minutes: 35
  steps:
    - Heat the oven to 200°C fan. Cut the {2 sweet potatoes} into wedges, toss with half of the {1.5 tbsp olive oil} and roast for 28 minutes.
    - Flatten the {2 chicken} to an even thickness and rub with the remaining oil and the {1 tsp paprika}. Griddle for 5 to 6 minutes a side, until cooked through.
    - Boil the {200 g green beans} for 4 minutes, drain and toss with the {15 g almonds}.
    - Slice the meat and serve with the wedges, the beans and the {30 g rocket, 100 g cherry tomatoes}. Squeeze over the {0.5 lemon}.
  variations:
    - title: Za’atar Chicken with Sweet Potato Wedges
      swap: { paprika: [1 tbsp za’atar], almonds: [pistachios] }
    - title: Cajun-Style Turkey with Sweet Potato
      swap: { chicken: [turkey], paprika: [paprika, 1 tsp oregano, 0.5 tsp chilli flakes], lemon: [lime] }

- title: Sliced Steak with Asparagus and New Potatoes
  image: sliced-steak-with-asparagus-and-new-potatoes
  servings: 2
  minutes: 30
  steps:
    - Halve the {450 g potatoes} and boil for 15 minutes, until tender.
    - Finely chop the {10 g parsley, 2 g rosemary, 1 garlic} and mix with the {1.5 tbsp olive oil, 2 tsp wine vinegar, 0.25 tsp chilli flakes}.
    - Season the {320 g steak} and sear in a very hot pan for 2 to 4 minutes a side. Rest for 5 minutes.
    - Char the {200 g asparagus, 120 g cherry tomatoes} in the same pan. Slice the meat across the grain and spoon the dressing over everything.
  variations:
    - title: Steak with Salsa Verde
      swap: { rosemary: [5 g mint, 2 anchovies, 1 tbsp capers], chilli flakes: [1 tsp mustard] }
    - title: Balsamic and Thyme Steak Tagliata
      swap: { rosemary: [thyme], wine vinegar: [1 tbsp balsamic vinegar], chilli flakes: [1 tsp honey] }

- title: Herb Cod with Lentils and Tomatoes
  image: herb-cod-with-lentils-and-tomatoes
  servings: 2
  minutes: 25
  steps:
    - Heat the oven to 180°C fan. Finely chop the {10 g parsley, 5 g dill, 1 garlic} and mix with the {2 tbsp olive oil} and the zest of the {1 lemon}.
    - Put the {2 cod, 200 g cherry tomatoes} in a dish, spoon over the herbs and bake for 12 to 14 minutes, until the fish flakes.
    - Warm the {320 g Puy lentils} with a splash of water, then stir in the {100 g spinach, 1 tbsp capers} until the leaves wilt.
    - Season with the juice and serve with the fish, the tomatoes and the oil from the dish.
  variations:
    - title: Chermoula Cod with Lentils
      swap: { dill: [10 g coriander], olive oil: [olive oil, 1 tsp cumin, 1 tsp paprika], capers: [30 g olives] }
    - title: Basil Haddock with Balsamic Lentils
      swap: { cod: [haddock], dill: [10 g basil], capers: [balsamic vinegar] }
