# Model-written sample content, newest first.
- title: How much protein do you really need?
  topic: Protein
  image: protein
  body: |
    Protein gets more attention than any other nutrient, and most of the advice makes it sound harder than it is. You don’t need to weigh your food or live on shakes. You need a rough target and a habit.

    ## Start with a rough number

    UK guidance for adults is about **0.75 g of protein per kilogram of body weight** each day. At 65 kg, that is just under 50 g. People who train several times a week often aim higher, at around 1.2 to 1.6 g per kilogram, or roughly 80 to 100 g at the same weight.

    Treat it as a range to land in on most days. Nothing depends on a single Tuesday.

    ## Spread it across the day

    Many of us eat very little protein at breakfast and most of it at dinner. It is easier to reach your range with 20 to 30 g at each meal. Each of these gives you about 20 g:

    - Three eggs
    - A large bowl of Greek yogurt or skyr
    - A small salmon fillet
    - Two thirds of a chicken breast
    - Half a block of firm tofu
    - Most of a pouch of cooked lentils

    The rest of the plate counts too. Oats, bread, pasta, peas and nuts each add a few grams, and over a day that adds up to a lot.

    ## If you eat mostly plants

    You don’t have to combine particular foods in one meal. Eat a mix of beans, lentils, soya, grains, nuts and seeds through the day, and make your portions of beans and tofu generous. Soya milk has about as much protein as cow’s milk, while almond and oat drinks have very little.

    ## Do you need a powder?

    No. It is convenient when you are short of time, in the way that a tin of beans is. If you like it, stir it into porridge or a smoothie. If you don’t, food does the same job.

    > **Try this week:** look only at breakfast. Add one protein food to whatever you already eat, and leave the rest of the day alone.

- title: Five easy ways to drink more water
  topic: Hydration
  image: hydration
  body: |
    Most people who drink too little don’t dislike water. They forget about it. The usual guide is six to eight glasses of fluid a day, with more when it is hot or you are training. These habits get you there without much thought.

    ## Make it automatic

    1. **Start before the kettle boils.** Drink a glass while you wait for your first tea or coffee.
    2. **Keep it in sight.** A full bottle on your desk gets finished. One in your bag comes home again.
    3. **Pour a glass with every meal.** That is three glasses with nothing to remember.
    4. **Give it some flavour.** Cucumber, mint, lemon or a few frozen berries make a jug much more inviting.
    5. **Bookend your class.** Have a glass as you roll out your mat and another as you put it away.

    ## What counts

    Tea, coffee, milk and sparkling water all count towards your day. So does the water in soup, fruit and vegetables. For a class of an hour or less, plain water is all that most people need.

    ## More isn’t always better

    There is no prize for passing your goal. Sip through the day, drink when you are thirsty, and don’t try to catch up all at once in the evening.

    > **Try this week:** tap the water ring on your Board each time you finish a glass, and notice which part of the day is empty.

- title: One hour of prep, a week of lunches
  topic: Meal prep
  image: meal-prep
  body: |
    Five identical boxes look lovely on Sunday and feel like a chore by Wednesday. Cook a few building blocks instead, and put them together differently each day.

    ## The hour

    1. **First 10 minutes.** Heat the oven to 200°C fan. Chop two trays of vegetables, toss them in oil and put them in.
    2. **10 to 20.** Start a pan of quinoa or bulgur wheat. Season some chicken or tofu and add it to the oven.
    3. **20 to 35.** Boil four eggs. Shake up two dressings in jam jars.
    4. **35 to 45.** Wash and dry your leaves. Drain and rinse a tin of chickpeas.
    5. **45 to 60.** Spread everything out to cool, wash up and pack.

    ## Two dressings that go with everything

    - **Lemon tahini:** two spoons of tahini, the juice of a lemon, salt, and water to loosen.
    - **Sesame soy:** two spoons of soy sauce, one of rice vinegar, one of sesame oil and a little honey.

    ## Store it well

    Get cooked food into the fridge within two hours. Keep the next two days’ portions there and freeze the rest, moving a box to the fridge the night before you need it. Rice is the exception: cool it within an hour and eat it within a day, or freeze it straight away. Reheat food once, until it is steaming all the way through.

    Keep dressings, leaves and anything crunchy apart until you eat.

    > **Try this week:** prep just two lunches. It is a small enough job that you will do it again.

- title: Evening habits for a better night’s sleep
  topic: Rest
  image: evening-tea
  body: |
    Rest is part of training. You can’t make yourself fall asleep, but you can make the last hours of the day calmer and more predictable.

    ## In the afternoon

    Caffeine lingers for hours, so try making lunchtime your last coffee. Remember that black tea, green tea, cola and dark chocolate contain some too. Rooibos, peppermint and chamomile have none.

    ## At dinner

    Going to bed very full is uncomfortable, and so is going to bed hungry. Aim to finish your main meal two or three hours before you turn in. If you train late, have a bigger lunch and something simple afterwards, such as eggs on toast or a bowl of porridge.

    ## In the last hour

    - Turn off the big light and use a lamp.
    - Write tomorrow’s list, so that it is on paper and out of your head.
    - Charge your phone away from the bed.
    - Take a short stretching class, or read a few pages.
    - Keep the bedroom cool, dark and quiet.

    The order matters less than the repetition. The same few steps each night become a signal that the day is over.

    If poor sleep goes on for weeks or affects your days, talk to your doctor.

    > **Try this week:** choose one time to get up, and keep to it at the weekend too.

- title: What to eat before you train
  topic: Training fuel
  image: pre-workout-snack
  body: |
    The best thing to eat before a class depends mostly on how long you have. The closer you are to starting, the smaller and simpler it should be.

    ## Two to three hours before

    Eat a normal meal with some carbohydrate and some protein. A grain bowl, a wrap or a bowl of porridge all work, and you won’t need anything else.

    ## About an hour before

    Have a snack that is mostly carbohydrate:

    - Toast with banana and a thin layer of peanut butter
    - A small pot of yogurt with honey
    - A couple of energy bites

    ## Fifteen minutes before

    Keep it to a few mouthfuls, such as half a banana or two dates. Large, rich or very high-fibre foods tend to sit heavily once you start jumping or folding forwards.

    ## First thing in the morning

    Some people enjoy gentle yoga or pilates before breakfast, and that is fine. For HIIT, cycling or heavy strength work, most feel better with a little food first. If you feel light-headed, stop, sit down and have something to eat and drink.

    > **Try this week:** take the same class twice, once with a snack and once without, and note how each one felt.

- title: A simple plate for after your workout
  topic: Recovery
  image: recovery
  body: |
    You may have heard that you must eat within 30 minutes of finishing. For anyone training once a day, there is no such rush. Your next ordinary meal, within a couple of hours, does the job.

    ## Three things to include

    1. **Protein.** A palm-sized portion of fish, chicken, eggs or tofu, or a bowl of yogurt.
    2. **Carbohydrate.** A fist or two of rice, potatoes, oats, bread or fruit. The longer and harder the class, the more you will want.
    3. **Fluid.** A large glass of water, and another if you were very sweaty.

    ## When you have five minutes

    - A smoothie bowl with yogurt and granola
    - Two boiled eggs, toast and an orange
    - A wrap with hummus and last night’s vegetables
    - A glass of milk and a banana, to tide you over until dinner

    ## Rest days count too

    It is normal to feel hungrier the day after a hard session. Eat regular meals on the days you don’t train. Food isn’t something you have to earn.

    > **Try this week:** decide what you will eat afterwards before you press play.

- title: Build a breakfast that lasts until lunch
  topic: Breakfast
  image: breakfast
  body: |
    If you are hunting for biscuits by half past ten, your breakfast may simply be too small. A satisfying one usually has four parts.

    ## Pick one from each line

    - **A wholegrain:** oats, rye bread, wholemeal toast or granola
    - **A protein:** eggs, Greek yogurt, cottage cheese, tofu or smoked salmon
    - **Some colour:** berries, banana, tomatoes, spinach or mushrooms
    - **A little fat:** nuts, seeds, nut butter or avocado

    Toast and jam has one of the four. Toast with egg, avocado and tomatoes has them all, and takes only a few minutes longer.

    ## For rushed mornings

    Stir equal amounts of oats, milk and yogurt together in a jar the night before, and drop in a handful of frozen berries. By morning it is ready to eat or to take with you. Boiled eggs and frozen homemade pancakes are just as quick.

    ## If you aren’t hungry early

    You don’t have to eat the moment you wake. Pack something for when your appetite arrives, so that the choice is yours and not the nearest café’s.

    > **Try this week:** find two breakfasts you like and alternate them. Variety can wait for the weekend.

- title: Small swaps that add up to more fibre
  topic: Everyday eating
  image: fibre
  body: |
    UK guidance suggests **30 g of fibre a day** for adults, and most of us eat nearer 20 g. No single food closes that gap, but three or four small changes will.

    ## Swap

    - White bread for wholemeal: about 3 g more in two slices
    - White pasta for wholewheat: about 4 g more in a portion
    - A glass of juice for the whole fruit: about 2 g more

    ## Add

    - Half a tin of beans to a soup, salad or sauce: about 7 g
    - A tablespoon of chia seeds to porridge: about 3 g
    - A handful of raspberries to yogurt: about 3 g
    - Three spoonfuls of peas to almost anything: about 4 g

    ## Leave

    Keep the skins on potatoes, carrots, apples and pears. A good scrub is quicker than peeling anyway.

    ## Go gently

    A sudden jump can leave you feeling bloated. Make one change at a time, give it a week, and drink plenty as you go. If you have been advised to limit fibre, follow that advice.

    > **Try this week:** replace half of the mince in a favourite recipe with lentils.

- title: Shop once, eat well all week
  topic: Shopping
  image: grocery-shopping
  body: |
    Most of what you will eat this week is decided in the 40 minutes you spend shopping. Ten minutes of planning makes that time cheaper and quicker.

    ## Before you go

    1. **Check your diary.** Count the evenings you will really be at home to cook.
    2. **Make the list.** Create it from this week’s menu, or add just the recipes you fancy.
    3. **Shop your kitchen first.** Tick off the oil, spices and grains you already have.

    ## Worth keeping in

    - Tinned tomatoes, chickpeas and black beans
    - Oats, rice and pasta
    - Frozen peas, berries and prawns
    - Eggs, onions, garlic and lemons

    With those in the house, you are never more than 20 minutes from dinner.

    ## Spend less, waste less

    Frozen and tinned vegetables count just as fresh ones do, and they wait for you. Compare the price per kilo and not the price per pack. Feel free to swap, too: one soft herb can stand in for another, and so can most nuts.

    Cook fish and delicate leaves early in the week, and save squash, cabbage and tins for the end.

    > **Try this week:** leave one dinner unplanned, and use it to finish whatever is left.

- title: A cook’s guide to fats and oils
  topic: Everyday eating
  image: healthy-fats
  body: |
    Fat carries flavour and makes a meal satisfying. General guidance is to get most of it from unsaturated sources, which means plants and fish, and to enjoy butter, cream and coconut in smaller amounts.

    ## Three bottles are enough

    - **Rapeseed oil** has a mild taste and copes with high heat. Use it for stir-fries and pancakes.
    - **Olive oil** suits roasting, gentle frying and dressings.
    - **Toasted sesame oil** is a seasoning. A teaspoon at the end goes a long way.

    ## Foods to eat often

    A small handful of nuts, a spoonful of seeds or half an avocado turns a plain bowl into a proper meal. If you eat fish, UK guidance suggests two portions a week, one of them oily, such as salmon, trout, mackerel or sardines. Walnuts, chia seeds and ground flaxseed are useful if you don’t.

    ## Keep them fresh

    Light and warmth turn oils and nuts stale. Store bottles in a cupboard away from the hob, and keep opened bags of ground seeds in the fridge.

    > **Try this week:** toast a jarful of mixed seeds and scatter them over soups, salads and eggs.

- title: Where to find iron in everyday food
  topic: Nutrients
  image: iron
  body: |
    UK guidance for women aged 19 to 49 is **14.8 mg of iron a day**, which is noticeably more than for men. It takes a little planning, especially if you eat little or no meat.

    ## Good sources

    - Beef, lamb, mussels and sardines
    - Lentils, chickpeas, beans and tofu
    - Pumpkin seeds, sesame seeds, tahini and cashews
    - Dried apricots and figs
    - Kale, spinach and other dark leaves
    - Fortified breakfast cereals

    ## Pair it well

    The iron in plants is absorbed more easily alongside vitamin C. Plenty of classic dishes do this already: dal with a squeeze of lemon, black beans with tomato salsa, tofu with broccoli and peppers.

    Tea and coffee work the other way, so have them between meals when you can.

    ## A word on supplements

    This is a guide to food, and it can’t tell you what your own iron level is. If you are concerned about it, speak to your doctor before you take a supplement.

    > **Try this week:** cook one lentil dish, and finish it with lemon.

- title: Calcium, with or without dairy
  topic: Nutrients
  image: calcium
  body: |
    UK guidance for adults is **700 mg of calcium a day**. Three calcium-rich foods, plus the small amounts in everything else you eat, will usually cover it.

    ## If you eat dairy

    Each of these gives you roughly 200 to 250 mg:

    - A glass of milk
    - A small pot of yogurt
    - A matchbox-sized piece of hard cheese

    Lower-fat milk and yogurt have just as much as whole.

    ## If you don’t

    - Fortified soya, oat or almond drinks and yogurts
    - Tofu that is set with calcium
    - Tinned sardines or salmon, with their soft bones
    - Kale, pak choi and broccoli
    - Tahini, almonds and dried figs

    ## Read the carton

    Not every plant drink is fortified, and organic ones usually aren’t. Look for about 120 mg per 100 ml on the label, which matches cow’s milk. Shake it well, because the calcium settles at the bottom.

    > **Try this week:** count your calcium-rich foods on one ordinary day. If you find fewer than three, add one at breakfast.
