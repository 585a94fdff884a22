# Foods, drinks, cuisines and ways of serving them.
- name: winemaking
  terms: [winemaking, winemaker, enology, oenology, pinot noir, chardonnay, cabernet, sparkling wine, natural wine, barrel aging, custom crush, cellar door]
- name: wine service
  terms: [sommelier, wset, wine list, master of wine, fine wine, wine pairing, wine buyer, wine program, en primeur, wine importer, wine merchant, wine bar]
- name: beer and cider
  terms: [craft beer, brewing, brewery, taproom, brewpub, cicerone, cask ale, lager, cider, head brewer, microbrewery, malting]
- name: distilled spirits
  terms: [whisky, whiskey, bourbon, gin, rum, tequila, mezcal, vodka, distilling, single malt, craft spirits, distillery, cognac]
- name: cocktails
  terms: [cocktail, mixology, mixologist, bartending, bar program, speakeasy, bartender, vermouth, aperitivo, liqueur, bar menu, cocktail bar]
- name: soft and alcohol-free drinks
  terms: [non-alcoholic, alcohol-free, kombucha, soft drink, functional beverage, energy drink, cold-pressed juice, sparkling water, ready-to-drink, zero-proof, mocktail, bottled water]
- name: coffee
  terms: [specialty coffee, speciality coffee, coffee roasting, green coffee, q grader, barista, espresso, roastery, coffee roaster, cold brew, arabica, coffee importer]
- name: tea
  terms: [loose leaf, matcha, specialty tea, tea blending, oolong, herbal tea, bubble tea, boba, tea room, rooibos, tea sommelier, green tea]
- name: chocolate and sweets
  terms: [chocolate, cocoa, cacao, bean-to-bar, confectionery, chocolatier, gummies, praline, toffee, fudge, couverture, candy maker]
- name: bread and pastry
  terms: [sourdough, artisan bread, viennoiserie, patisserie, pastry, croissant, wedding cake, cake decorating, bread baking, flour milling, wholesale bakery, bagel]
- name: cheese and dairy foods
  terms: [cheese, cheesemaking, creamery, cheesemonger, affinage, yogurt, yoghurt, whey, pasteurization, kefir, ice cream, gelato]
- name: butchery
  terms: [butchery, charcuterie, abattoir, slaughterhouse, meatpacking, sausage, cured meat, dry-aged, salumi, butcher, meat cutting, jerky]
- name: alternative proteins
  terms: [plant-based, vegan, alternative protein, cultivated meat, meat alternative, dairy-free, oat milk, mycoprotein, pea protein, tofu, tempeh, cultured meat]
- name: free-from foods
  terms: [gluten-free, food allergy, allergen-free, nut-free, free-from foods, lactose-free, low fodmap, keto, sugar-free, allergy-friendly, grain-free, food intolerance]
- name: snacks
  terms: [snack, potato chips, granola, protein bar, popcorn, biscuit, breakfast cereal, pretzel, salty snacks, better-for-you, trail mix, snacking]
- name: sauces and spices
  terms: [hot sauce, condiment, spice blend, seasoning, chutney, sauces, marinade, salad dressing, pickles, fermented foods, acidified foods, spices]
- name: prepared foods
  terms: [frozen food, ready meal, meal kit, chilled food, iqf, prepared meals, sous vide, meal prep, food-to-go, retort, high pressure processing, central kitchen]
- name: food formulation
  terms: [food science, shelf life, sensory evaluation, recipe development, flavorist, food formulation, clean label, food technologist, reformulation, sensory science, food ingredients, emulsifier]
- name: supplements
  terms: [dietary supplement, nutraceutical, vitamin, sports nutrition, protein powder, adaptogen, dshea, nootropic, creatine, food supplement, omega-3, functional mushroom]
- name: fine dining
  terms: [michelin star, michelin-starred, fine dining, tasting menu, james beard, aa rosette, haute cuisine, bib gourmand, chef's table, michelin guide, gastronomy, degustation]
- name: fast food
  terms: [qsr, quick service, fast casual, drive-thru, fast food, food truck, ghost kitchen, dark kitchen, street food, food hall, virtual brand, burger chain]
- name: Italian cooking
  terms: [italian cuisine, italian restaurant, trattoria, osteria, pizzeria, pizza, fresh pasta, pizzaiolo, italian food, neapolitan, pasta, risotto]
- name: Japanese and Korean cooking
  terms: [sushi, ramen, izakaya, omakase, japanese cuisine, kaiseki, yakitori, japanese restaurant, korean bbq, kimchi, korean food, sake brewery]
- name: Chinese and Southeast Asian cooking
  terms: [dim sum, sichuan cuisine, chinese cuisine, chinese restaurant, dumpling, thai cuisine, thai restaurant, vietnamese cuisine, banh mi, pan-asian, hot pot, asian food]
- name: South Asian cooking
  terms: [indian cuisine, indian restaurant, tandoor, biryani, curry house, indian food, dosa, masala, chaat, mithai, tandoori, samosa]
- name: Latin American cooking
  terms: [mexican cuisine, mexican restaurant, taqueria, taco, tortilla, nixtamal, ceviche, peruvian cuisine, empanada, mexican food, tex-mex, churrascaria]
- name: Mediterranean cooking
  terms: [mediterranean cuisine, middle eastern food, mezze, levantine, falafel, hummus, shawarma, tapas, paella, greek taverna, lebanese cuisine, tahini]
- name: institutional meals
  terms: [school meals, school nutrition, school lunch, hospital food, patient meals, campus dining, child nutrition, school catering, corporate dining, inflight catering, school food, dining services]
- name: French cooking
  terms: [french cuisine, bistro, brasserie, cordon bleu, classical french, french restaurant, escoffier, french cooking, boulangerie, creperie, saucier, french food]
- name: barbecue and grills
  terms: [barbecue, bbq, smokehouse, pitmaster, brisket, steakhouse, live fire cooking, smoked meats, wood-fired, rotisserie, asado, soul food]
- name: African and Caribbean cooking
  terms: [west african food, jollof, ethiopian cuisine, injera, caribbean cuisine, jerk chicken, african cuisine, suya, tagine, caribbean food, nigerian food, afro-caribbean food]
- name: restaurant margins
  terms: [menu engineering, food cost, menu costing, prime cost, restaurant profitability, recipe costing, pour cost, restaurant365, menu development, table turns, kitchen management, menu pricing]
- name: food delivery
  terms: [doordash, uber eats, deliveroo, grubhub, just eat, online ordering, food delivery, takeout, off-premise dining, delivery apps, instacart, grocery delivery]
- name: private cooking
  terms: [private chef, personal chef, supper club, cooking class, cookery school, pop-up dinner, yacht chef, private dining, culinary instructor, canapes, dinner party, chef residency]
- name: natural and specialty foods
  terms: [expo west, fancy food show, natural products, specialty food, natural channel, health food store, great taste award, emerging cpg, natural foods, fine food, delicatessen, challenger food brand]
- name: food processing
  terms: [spray drying, freeze drying, food extrusion, clean-in-place, uht, homogenization, hygienic design, food processing equipment, thermal processing, dehydration, enrobing, sanitary design]
- name: pubs and nightlife
  terms: [gastropub, pub landlord, publican, nightclub, nightlife, pubco, free house, night-time economy, beer garden, sports bar, pub company, tied house]
