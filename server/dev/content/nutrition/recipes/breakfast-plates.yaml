- title: Avocado and Egg Toast
  image: avocado-and-egg-toast
  servings: 2
  minutes: 15
  steps:
    - Lower the {3 eggs} into boiling water and cook for 7 minutes. Cool under the tap, then peel and halve.
    - Mash the {1 avocado} with the juice of the {0.5 lime} and a pinch of salt.
    - Toast the {3 sourdough}, spread thickly with the {avocado} and add the {20 g rocket, eggs}.
    - Slice the {30 g radishes, 80 g cherry tomatoes} to go alongside, and sprinkle everything with the {0.25 tsp chilli flakes, 1 tsp sesame seeds}.
  variations:
    - title: Za’atar Egg and Avocado on Rye
      swap: { sourdough: [rye bread], chilli flakes: [2 tsp za’atar], lime: [lemon] }
    - title: Gluten-Free Poached Egg and Avocado Toast
      swap: { sourdough: [4 gluten-free bread] }
      steps:
        1: Crack the {4 eggs} into barely simmering water and poach for 3 minutes. Drain on kitchen paper.

- title: Smoked Salmon and Cucumber Toast
  image: smoked-salmon-and-cucumber-toast
  servings: 2
  minutes: 10
  steps:
    - Beat the {80 g cream cheese} with the zest of the {0.5 lemon} and plenty of black pepper.
    - Thinly slice the {0.25 cucumber, 0.25 red onion}.
    - Toast the {4 sourdough}, spread with the lemony mixture and layer on the {cucumber, 100 g smoked salmon, red onion}.
    - Finish with the {2 tsp capers, 3 g dill} and a squeeze of juice.
  variations:
    - title: Smoked Trout and Horseradish on Rye
      swap: { smoked salmon: [smoked trout], sourdough: [rye bread], cream cheese: [cream cheese, 2 tsp horseradish] }
    - title: Smoked Salmon and Cottage Cheese Toast
      swap: { cream cheese: [160 g cottage cheese], sourdough: [gluten-free bread] }

- title: Ricotta and Fig Toast
  image: ricotta-and-fig-toast
  servings: 2
  minutes: 10
  steps:
    - Whip the {140 g ricotta} with a pinch of salt until light.
    - Toast the {3 sourdough} and spread the cheese right to the edges.
    - Slice the {3 figs} and lay on top.
    - Chop the {15 g pistachios, 10 g walnuts, 1 g thyme}, scatter over and drizzle with the {2 tsp honey}.
  variations:
    - title: Goat’s Cheese and Balsamic Fig Toast
      swap: { ricotta: [70 g goat’s cheese, 40 g yogurt], honey: [honey, 1 tsp balsamic vinegar] }
    - title: Cinnamon Cottage Cheese and Fig on Rye
      swap: { ricotta: [220 g cottage cheese, 0.5 tsp cinnamon], sourdough: [rye bread] }

- title: Peanut Butter and Banana Toast
  image: peanut-butter-and-banana-toast
  servings: 2
  minutes: 5
  steps:
    - Toast the {3 sourdough} until golden.
    - Spread with the {3 tbsp peanut butter} while still warm.
    - Slice the {2 banana}, overlap on the toast and top with the {60 g blueberries, 1 tsp chia seeds}.
  variations:
    - title: Almond Butter and Cinnamon Banana Toast
      swap: { peanut butter: [almond butter], sourdough: [rye bread], chia seeds: [chia seeds, 0.5 tsp cinnamon] }
    - title: Tahini, Honey and Banana Toast
      swap: { peanut butter: [2 tbsp tahini, 2 tsp honey], sourdough: [gluten-free bread], chia seeds: [sesame seeds] }

- title: Classic Shakshuka with Feta
  image: classic-shakshuka-with-feta
  servings: 2
  minutes: 25
  steps:
    - Slice the {1 onion, 1 red pepper, 2 garlic} and soften in the {1 tbsp olive oil} for 7 minutes.
    - Stir in the {1 tsp cumin, 1 tsp paprika}, then add the {400 g chopped tomatoes, 80 g cherry tomatoes}. Season and simmer for 8 minutes.
    - Make hollows in the sauce and crack in the {4 eggs}. Cover and cook for 5 to 6 minutes, until the whites are set.
    - Crumble over the {50 g feta} and scatter with the {5 g parsley}.
  variations:
    - title: Harissa and Chickpea Shakshuka
      swap: { paprika: [1 tbsp harissa], cherry tomatoes: [120 g chickpeas] }
    - title: Smoky Chipotle Baked Eggs
      swap: { paprika: [2 tsp chipotle paste], cherry tomatoes: [120 g black beans], parsley: [coriander] }

- title: Green Shakshuka with Avocado
  image: green-shakshuka-with-avocado
  servings: 2
  minutes: 20
  steps:
    - Slice the {4 spring onions, 2 garlic} and soften in the {2 tsp olive oil} with the {1 tsp cumin} for 4 minutes.
    - Add the {80 g kale, 120 g spinach, 120 g peas} and a splash of water. Season and cook until wilted.
    - Make hollows in the greens and crack in the {4 eggs}. Cover and cook for 5 minutes, until the whites are set.
    - Slice the {0.5 avocado, 0.5 chilli} and add with the {40 g feta, 5 g coriander}. Squeeze over the {0.5 lime}.
  variations:
    - title: Leek, Dill and Goat’s Cheese Baked Eggs
      swap: { spring onions: [1 leek], feta: [goat’s cheese], coriander: [dill], lime: [lemon] }
    - title: Dairy-Free Green Masala Eggs
      swap: { cumin: [2 tsp garam masala], feta: [60 g coconut yogurt] }

- title: Mushroom and Spinach Omelette
  image: mushroom-and-spinach-omelette
  servings: 1
  minutes: 12
  steps:
    - Slice the {100 g mushrooms} and fry in the {1 tsp olive oil} for 4 minutes until golden. Wilt in the {40 g spinach}, then tip onto a plate.
    - Chop the {3 g chives, 3 g parsley} and beat with the {3 eggs} and a pinch of salt.
    - Heat the {5 g butter} in the pan, pour in the mixture and draw the edges to the middle until just set.
    - Add the filling, fold over and serve with the {15 g rocket, 60 g cherry tomatoes}.
  variations:
    - title: Cheddar and Mushroom Omelette
      swap: { eggs: [eggs, 0.5 tsp mustard] }
      steps:
        4: Grate over the {20 g Cheddar}, add the filling and fold. Serve with the {15 g rocket, 60 g cherry tomatoes}.
    - title: Garlic Mushroom and Thyme Omelette
      swap: { mushrooms: [130 g mushrooms, 1 garlic], parsley: [1 g thyme], butter: [1 tsp rapeseed oil] }

- title: Tomato and Courgette Frittata
  image: tomato-and-courgette-frittata
  servings: 3
  minutes: 25
  steps:
    - Heat the grill. Thinly slice the {1 courgette} and fry in the {1 tbsp olive oil} in an ovenproof pan for 6 minutes. Wilt in the {80 g spinach}.
    - Beat the {8 eggs, 50 ml milk} with salt and pepper and pour into the pan.
    - Halve the {150 g cherry tomatoes} and dot over with the {80 g feta}. Cook on a low heat for 8 minutes.
    - Grill for 4 minutes until puffed and set, then scatter with the {5 g basil}.
  variations:
    - title: Courgette, Pea and Ricotta Frittata
      swap: { spinach: [spinach, 100 g peas], feta: [120 g ricotta], basil: [mint] }
    - title: Leek, Courgette and Goat’s Cheese Frittata
      swap: { courgette: [courgette, 1 leek], feta: [goat’s cheese] }

- title: Blueberry Protein Pancakes
  image: blueberry-protein-pancakes
  servings: 2
  minutes: 20
  steps:
    - Blend the {80 g oats, 30 g protein powder, 2 eggs, 100 ml milk, 1 tsp baking powder} to a thick batter. Rest for 5 minutes.
    - Fold in half of the {150 g blueberries}.
    - Brush a pan with the {1 tsp rapeseed oil} and cook small ladlefuls on a medium heat for 2 minutes a side.
    - Stack and top with the {80 g yogurt, 1 tbsp maple syrup} and the remaining berries.
  variations:
    - title: Blueberry Cottage Cheese Pancakes
      swap: { protein powder: [160 g cottage cheese], milk: [1 tsp vanilla], oats: [gluten-free oats] }
    - title: Lemon, Ricotta and Blueberry Pancakes
      swap: { protein powder: [100 g ricotta], oats: [90 g flour], milk: [60 ml milk] }
      steps:
        2: Fold in the zest of the {1 lemon} and half of the {150 g blueberries}.

- title: Banana and Pecan Oat Pancakes
  image: banana-and-pecan-oat-pancakes
  servings: 2
  minutes: 20
  steps:
    - Blend half of the {2 banana} with the {90 g oats, 2 eggs, 60 ml almond milk, 1 tsp baking powder}. Rest the batter for 5 minutes.
    - Toast the {20 g pecans} in a dry frying pan for 2 minutes and set aside.
    - Brush the pan with the {1 tsp rapeseed oil} and cook small ladlefuls for 2 minutes a side, turning when bubbles appear.
    - Slice the remaining {banana} over the stack and finish with the {pecans, 1 tbsp maple syrup}.
  variations:
    - title: Vegan Banana and Flaxseed Pancakes
      swap: { eggs: [2 tbsp flaxseed], almond milk: [160 ml soya milk] }
    - title: Chai-Spiced Banana and Walnut Pancakes
      swap: { oats: [gluten-free oats, 1 tsp cinnamon, 0.5 tsp ground ginger, 0.25 tsp cardamom], pecans: [walnuts] }

- title: Strawberry and Yogurt Pancakes
  image: strawberry-and-yogurt-pancakes
  servings: 2
  minutes: 20
  steps:
    - Whisk the {100 g flour, 1.5 tsp baking powder, 2 eggs, 90 ml milk} to a smooth, thick batter.
    - Brush a pan with the {1 tsp rapeseed oil} and cook small ladlefuls on a medium heat for 2 minutes a side.
    - Slice the {150 g strawberries}.
    - Stack the pancakes with the {100 g yogurt} and top with the {strawberries, 40 g raspberries, 10 g almonds, 1 tbsp maple syrup}.
  variations:
    - title: Strawberry and Vanilla Kefir Pancakes
      swap: { milk: [120 ml kefir, 1 tsp vanilla], yogurt: [150 g skyr] }
    - title: Vegan Strawberry and Coconut Pancakes
      swap: { eggs: [1 tbsp flaxseed], milk: [160 ml soya milk], yogurt: [coconut yogurt] }

- title: Orange and Pomegranate Buckwheat Pancakes
  image: orange-and-pomegranate-buckwheat-pancakes
  servings: 2
  minutes: 25
  steps:
    - Zest the {1 orange}, then cut away the peel and slice the flesh.
    - Whisk the zest with the {90 g buckwheat flour, 1 tsp baking powder, 2 eggs, 90 ml milk}. Rest for 10 minutes.
    - Brush a pan with the {1 tsp rapeseed oil} and cook small ladlefuls for 2 minutes a side.
    - Top with the {80 g yogurt, orange, 40 g pomegranate seeds, 10 g pistachios, 1 tbsp maple syrup}.
  variations:
    - title: Cardamom and Honey Buckwheat Pancakes
      swap: { baking powder: [baking powder, 0.5 tsp cardamom], maple syrup: [honey], yogurt: [ricotta] }
    - title: Dairy-Free Gingerbread and Orange Pancakes
      swap: { milk: [almond milk, 1 tsp ground ginger, 0.5 tsp cinnamon], yogurt: [coconut yogurt] }
