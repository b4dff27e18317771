- title: Chickpea and Spinach Curry
  image: chickpea-and-spinach-curry
  servings: 4
  minutes: 35
  steps:
    - Finely chop the {1 onion, 3 garlic, 20 g ginger, 1 chilli} and fry in the {2 tbsp rapeseed oil} for 8 minutes, until golden.
    - Stir in the {1 tbsp garam masala, 1 tsp turmeric} for a minute. Add the {480 g chickpeas, 600 g chopped tomatoes}, season and simmer for 20 minutes.
    - Meanwhile, cook the {220 g rice} as the packet directs.
    - Wilt the {200 g spinach} into the curry. Serve with the {rice, 120 g yogurt, 2 naan, 10 g coriander}.
  variations:
    - title: Vegan Coconut Chickpea Curry
      swap: { chopped tomatoes: [400 g chopped tomatoes, 300 ml coconut milk], yogurt: [coconut yogurt], naan: [] }
    - title: Chana Masala with Brown Rice
      swap: { turmeric: [turmeric, 2 tsp cumin, 1 tsp paprika], rice: [brown rice], spinach: [100 g spinach], chickpeas: [600 g chickpeas] }

- title: Chicken Tikka Masala
  image: chicken-tikka-masala
  servings: 4
  minutes: 40
  steps:
    - Cube the {4 chicken} and coat with half each of the {4 tbsp tikka paste, 200 g yogurt}. Leave for 10 minutes.
    - Finely chop the {2 red onion, 3 garlic, 20 g ginger} and soften in the {1 tbsp rapeseed oil}. Add the remaining paste and the {500 g passata} and simmer for 15 minutes.
    - Cook the {220 g rice} as the packet directs. Grill the {chicken} on high for 10 to 12 minutes, turning, until charred and cooked through.
    - Off the heat, stir the grilled pieces and the remaining {yogurt} into the sauce. Serve with the {rice, 2 naan, 10 g coriander}.
  variations:
    - title: Paneer Tikka Masala
      swap: { chicken: [280 g paneer], naan: [] }
    - title: Tofu Tikka Masala
      swap: { chicken: [560 g tofu], yogurt: [soya yogurt], naan: [] }

- title: Thai Green Prawn Curry
  image: thai-green-prawn-curry
  servings: 3
  minutes: 25
  steps:
    - Cook the {180 g rice} as the packet directs. Cut the {1 red pepper, 180 g broccoli} into bite-sized pieces.
    - Fry the {3 tbsp green curry paste} in the {2 tsp rapeseed oil} for a minute, then pour in the {400 ml coconut milk, 2 tsp fish sauce}.
    - Add the cut vegetables and the {100 g sugar snaps, 80 g peas} and simmer for 4 minutes. Add the {360 g prawns} and cook for 3 more, until pink throughout.
    - Squeeze in the {1 lime} and serve with the {rice}, topped with the {10 g basil, 30 g cashews}.
  variations:
    - title: Green Prawn and Asparagus Curry with Brown Rice
      minutes: 35
      swap: { rice: [brown rice], broccoli: [asparagus], peas: [edamame] }
    - title: Fiery Green Prawn and Bean Curry
      swap: { red pepper: [red pepper, 2 chilli], sugar snaps: [150 g green beans], basil: [coriander], cashews: [peanuts] }

- title: Cauliflower and Lentil Dal
  image: cauliflower-and-lentil-dal
  servings: 4
  minutes: 40
  steps:
    - Heat the oven to 200°C fan. Break the {1 cauliflower} into florets, toss with the {2 tsp cumin} and half of the {2 tbsp rapeseed oil}, and roast for 25 minutes.
    - Chop the {1 onion, 3 garlic, 20 g ginger, 1 chilli} and soften in the remaining oil. Stir in the {2 tsp turmeric, 2 tsp garam masala}.
    - Add the {250 g red lentils, 400 g chopped tomatoes} and a small mug of water per person. Simmer for 25 minutes, stirring now and then, and season well.
    - Cook the {160 g rice} as the packet directs. Squeeze the {1 lemon} into the dal and serve with the {cauliflower, rice, 30 g cashews, 2 naan, 10 g coriander}.
  variations:
    - title: Coconut Dal with Roasted Cauliflower
      swap: { chopped tomatoes: [400 ml coconut milk], naan: [] }
    - title: Tikka Cauliflower Dal with Brown Rice
      swap: { cumin: [2 tbsp tikka paste], rice: [brown rice], naan: [] }

- title: Sesame Tofu and Broccoli Stir-Fry
  image: sesame-tofu-and-broccoli-stir-fry
  servings: 2
  minutes: 25
  steps:
    - Pat the {320 g tofu} dry, cube and toss in the {2 tbsp cornflour}. Fry in the {1 tbsp rapeseed oil} for 8 minutes until crisp, then lift out.
    - Slice the {200 g broccoli, 1 red pepper, 0.5 yellow pepper, 1 carrot} and stir-fry with the {80 g sugar snaps} for 5 minutes.
    - Mix the {2 tbsp tamari, 1 tbsp maple syrup, 1 tsp sesame oil} with the juice of the {0.5 lime}. Add to the pan with the {tofu} and toss until glossy.
    - Slice the {2 spring onions} and scatter over with the {1 tbsp sesame seeds}.
  variations:
    - title: Peanut Satay Tofu Stir-Fry
      swap: { sesame oil: [1.5 tbsp peanut butter, 1 tsp sriracha], sesame seeds: [5 g coriander] }
    - title: Miso Tempeh and Broccoli Stir-Fry
      swap: { tofu: [240 g tempeh], tamari: [1.5 tbsp miso, 1 tbsp rice vinegar] }

- title: Beef and Pepper Noodle Stir-Fry
  image: beef-and-pepper-noodle-stir-fry
  servings: 2
  minutes: 20
  steps:
    - Cook the {120 g egg noodles} as the packet directs, then rinse and drain.
    - Thinly slice the {250 g steak} and sear in the {1 tbsp rapeseed oil} in a very hot wok for 2 minutes. Lift out.
    - Slice the {1 red pepper, 1 yellow pepper, 2 garlic, 2 spring onions} and stir-fry with the {100 g sugar snaps} for 4 minutes.
    - Return the meat and noodles with the {2 tbsp soy sauce, 2 tsp honey} and toss until hot. Top with the {15 g peanuts, 5 g coriander}.
  variations:
    - title: Chilli Beef and Basil Rice Noodles
      swap: { egg noodles: [rice noodles], soy sauce: [1 tbsp tamari, 2 tsp fish sauce], garlic: [garlic, 1 chilli], coriander: [10 g basil] }
    - title: Ginger Teriyaki Beef Soba
      swap: { egg noodles: [soba noodles], garlic: [20 g ginger], honey: [1 tbsp honey, 1 tbsp rice vinegar], peanuts: [1 tbsp sesame seeds] }

- title: Chicken and Cashew Stir-Fry
  image: chicken-and-cashew-stir-fry
  servings: 2
  minutes: 25
  steps:
    - Cook the {100 g rice} as the packet directs. Toast the {30 g cashews} in a dry wok and set aside.
    - Cube the {2 chicken}, toss in the {2 tsp cornflour} and fry in the {2 tsp rapeseed oil} for 7 minutes, until golden and cooked through.
    - Slice the {1 red pepper, 0.5 yellow pepper, 140 g broccoli, 2 spring onions, 0.5 chilli}. Add with the {60 g sugar snaps} and stir-fry for 4 minutes.
    - Pour in the {2 tbsp soy sauce, 2 tsp honey} with a splash of water and bubble until glossy. Serve over the {rice} with the {cashews}.
  variations:
    - title: Kung Pao-Style Chicken
      swap: { cashews: [peanuts], soy sauce: [tamari, 1 tbsp rice vinegar, 2 tsp sriracha] }
    - title: Tofu and Cashew Stir-Fry
      swap: { chicken: [280 g tofu], honey: [maple syrup] }

- title: Prawn and Pak Choi Rice Noodles
  image: prawn-and-pak-choi-rice-noodles
  servings: 2
  minutes: 20
  steps:
    - Prepare the {130 g rice noodles} as the packet directs, then rinse and drain.
    - Slice the {200 g pak choi, 1 carrot, 2 garlic, 1 chilli} and stir-fry in the {1 tbsp rapeseed oil} for 3 minutes.
    - Add the {250 g prawns} and cook for 3 minutes, until pink throughout.
    - Toss in the noodles with the {1 tbsp fish sauce, 2 tsp honey} and the juice of the {1 lime}. Top with the {25 g peanuts, 5 g coriander}.
  variations:
    - title: Ginger and Sesame Prawn Noodles
      swap: { garlic: [20 g ginger], fish sauce: [1.5 tbsp tamari, 1 tsp sesame oil], peanuts: [1 tbsp sesame seeds] }
    - title: Prawn Pad Thai with Pak Choi
      steps:
        3: Add the {220 g prawns} and cook for 3 minutes, until pink throughout. Push everything aside and scramble the {2 eggs} in the space.
