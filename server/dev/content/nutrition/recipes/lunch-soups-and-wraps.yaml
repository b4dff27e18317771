- title: Roasted Tomato and Basil Soup
  image: roasted-tomato-and-basil-soup
  servings: 2
  minutes: 45
  steps:
    - Heat the oven to 190°C fan. Quarter the {7 tomato, 1 red onion} and toss with the {3 garlic, 100 g cherry tomatoes, 2 tbsp olive oil}. Roast for 30 minutes.
    - Cube the {3 sourdough} and bake on a second tray for the last 8 minutes.
    - Dissolve the {1 stock cube} in a small mug of boiling water per person. Set the {cherry tomatoes} aside, then blend the other vegetables with the stock and most of the {15 g basil}.
    - Reheat, season and serve topped with the {50 g crème fraîche, cherry tomatoes}, the croutons and the remaining leaves.
  variations:
    - title: Smoky Red Pepper and Tomato Soup
      swap: { tomato: [4 tomato, 2 red pepper], olive oil: [olive oil, 2 tsp paprika], crème fraîche: [soya yogurt] }
    - title: Harissa Tomato and Butter Bean Soup
      swap: { garlic: [garlic, 200 g butter beans, 2 tsp harissa], crème fraîche: [yogurt], sourdough: [2 gluten-free bread] }

- title: Butternut Squash Soup with Sage
  image: butternut-squash-soup-with-sage
  servings: 4
  minutes: 40
  steps:
    - Peel and chop the {1.2 kg squash, 1 onion, 2 garlic}. Soften in half of the {2 tbsp olive oil} for 8 minutes.
    - Add the {2 stock cube, 0.5 tsp chilli flakes} and just enough water to cover. Simmer for 20 minutes.
    - Cube the {4 sourdough} and fry in the remaining oil with the {8 g sage, 50 g pumpkin seeds} until crisp.
    - Blend the soup with most of the {400 ml coconut milk} and season. Swirl in the rest and scatter with the crisp topping.
  variations:
    - title: Spiced Squash and Red Lentil Soup
      swap: { squash: [900 g squash], chilli flakes: [140 g red lentils, 1 tbsp garam masala] }
    - title: Sweet Potato, Carrot and Ginger Soup
      swap: { squash: [3 sweet potatoes, 4 carrot, 25 g ginger], sourdough: [gluten-free bread] }

- title: Pea and Mint Soup
  image: pea-and-mint-soup
  servings: 2
  minutes: 25
  steps:
    - Finely chop the {1 onion, 160 g potatoes} and soften in the {1 tbsp olive oil} for 5 minutes.
    - Add the {1 stock cube} and a large mug of water per person. Simmer for 10 minutes, then add the {400 g peas} for 3 more.
    - Blend with most of the {10 g mint} until smooth, and season.
    - Split the {40 g sugar snaps} lengthways. Serve the soup topped with them, the {60 g yogurt, 60 g feta} and the remaining leaves.
  variations:
    - title: Pea, Leek and Watercress Soup
      swap: { onion: [leek], peas: [peas, 80 g watercress], feta: [goat’s cheese] }
    - title: Vegan Pea, Courgette and Basil Soup
      swap: { onion: [onion, 1 courgette], mint: [basil], yogurt: [soya yogurt], feta: [25 g pine nuts] }

- title: Miso Noodle Soup with Egg
  image: miso-noodle-soup-with-egg
  servings: 2
  minutes: 20
  steps:
    - Boil the {2 eggs} for 7 minutes, then cool, peel and halve. Cook the {110 g egg noodles} as the packet directs and divide between bowls.
    - Slice the {15 g ginger, 120 g mushrooms} and simmer for 5 minutes in a large bowlful of water per person.
    - Quarter the {200 g pak choi}, cube the {140 g tofu} and add both for 2 minutes. Off the heat, whisk in the {2.5 tbsp miso, 2 tsp soy sauce}.
    - Ladle into the bowls. Slice the {2 spring onions, 0.5 chilli} and add with the {eggs, 1 tsp sesame seeds}.
  variations:
    - title: Spicy Sesame Miso Ramen
      swap: { soy sauce: [soy sauce, 1 tbsp tahini, 2 tsp sriracha] }
    - title: Garlic Miso Soba with Silken Tofu
      swap: { egg noodles: [soba noodles], tofu: [240 g silken tofu], ginger: [ginger, 3 garlic] }

- title: Prawn and Mango Tacos
  image: prawn-and-mango-tacos
  servings: 2
  minutes: 20
  steps:
    - Dice the {1 mango, 1 tomato} and mix with the {5 g coriander} and the juice of the {1 lime}.
    - Finely shred the {100 g red cabbage, 1 lettuce}.
    - Toss the {250 g prawns} with the {1 tbsp olive oil, 1 tsp paprika} and fry for 3 to 4 minutes, until pink throughout.
    - Warm the {6 corn tortillas} in a dry pan and fill with the shredded leaves, the {prawns} and the salsa.
  variations:
    - title: Chipotle Prawn and Pineapple Tacos
      swap: { mango: [200 g pineapple], paprika: [2 tsp chipotle paste] }
    - title: Honey Sriracha Prawn Tacos
      swap: { paprika: [2 tsp sriracha, 2 tsp honey], tomato: [0.25 cucumber], coriander: [mint] }

- title: Black Bean and Sweet Potato Tacos
  image: black-bean-and-sweet-potato-tacos
  servings: 3
  minutes: 35
  steps:
    - Heat the oven to 200°C fan. Dice the {2 sweet potatoes}, toss with the {1 tbsp olive oil, 2 tsp paprika} and roast for 25 minutes.
    - Warm the {240 g black beans, 100 g sweetcorn, 1 tsp cumin} with a splash of water for 5 minutes, and season.
    - Slice the {1 lettuce, 1 avocado, 50 g radishes}.
    - Warm the {9 corn tortillas} and fill. Top with the {60 g feta, 5 g coriander} and squeeze over the {1 lime}.
  variations:
    - title: Chipotle Squash and Black Bean Tacos
      swap: { sweet potatoes: [600 g squash], paprika: [1 tbsp chipotle paste] }
    - title: Vegan Maple Sweet Potato Tacos
      swap: { paprika: [paprika, 2 tsp maple syrup], feta: [90 g soya yogurt, 20 g pumpkin seeds] }

- title: Chicken and Avocado Wraps
  image: chicken-and-avocado-wraps
  servings: 2
  minutes: 20
  steps:
    - Cut the {2 chicken} into strips and toss with the {2 tsp olive oil, 1 tsp paprika}. Fry for 7 to 8 minutes, until golden and cooked through.
    - Mash the {1 avocado} with the {5 g coriander}, the juice of the {0.5 lime} and a pinch of salt.
    - Thinly slice the {1 lettuce, 60 g red cabbage, 1 tomato}.
    - Warm the {2 wraps}, spread with the {avocado} and add the salad and {chicken}. Fold in the sides, roll tightly and halve.
  variations:
    - title: Chicken Tikka Wraps
      swap: { paprika: [1 tbsp tikka paste], coriander: [mint] }
    - title: Smoky Tofu and Avocado Wraps
      swap: { chicken: [240 g tofu], paprika: [paprika, 1 tbsp tamari] }

- title: Ginger Beef Lettuce Wraps
  image: ginger-beef-lettuce-wraps
  servings: 2
  minutes: 20
  steps:
    - Cook the {90 g rice} as the packet directs. Grate the {20 g ginger, 2 garlic}.
    - Fry the {250 g beef mince} in the {2 tsp sesame oil} for 7 minutes, breaking it up, until well browned. Add the {ginger, garlic, 2 tbsp tamari, 2 tsp honey} and cook until sticky.
    - Cut the {1 carrot, 2 spring onions, 0.5 chilli} into fine strips and separate the leaves of the {2 lettuce}.
    - Fill the leaves with the {rice, beef mince} and the vegetables. Top with the {15 g peanuts, 5 g coriander} and squeeze over the {0.5 lime}.
  variations:
    - title: Thai Pork and Mint Lettuce Cups
      swap: { beef mince: [pork mince], tamari: [1 tbsp fish sauce], coriander: [mint] }
    - title: Sticky Tempeh Lettuce Wraps
      swap: { beef mince: [200 g tempeh], honey: [maple syrup] }
