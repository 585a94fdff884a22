# Food and drink: making and distributing it.
- id: food-drink
  name: Food and drink
  one: a food or drink business
  field: the food and drink trade
  near: [consumer-goods, restaurants]
  names: [food and drink, food and beverage, food industry, food company, food business, food and beverage manufacturing, food and beverage services, food sector, food tech, foodtech]
  cues: [food and beverage, food and drink]
  hints: [food, organic, gourmet, kitchen]
  terms: [ingredient, recipe, flavor, shelf life, food safety, nutrition, organic food, plant based, gluten free, private label]
  buyers: [procurement, plant-manager, quality]

- id: food-manufacturing
  name: Food manufacturing
  parent: food-drink
  one: a food producer
  field: food production
  near: [beverages, food-distribution]
  names: [food manufacturing, food manufacturer, food producer, food production, food processing, food processor, food brand, packaged food, snack brand, co packer, copacker, food ingredients, confectionery, alternative protein, food factory]
  cues: [foods, food products, snacks, confectionery, chocolate, chocolatier, candy, ingredients, flour mills, sauces, spices, frozen foods, alimentos, alimentaire, alimentari, lebensmittel, gida, food processing, sugar, pasta, biscuits]
  hints: [nutrition, mills, brands, naturals]
  terms: [snack, sauce, granola, frozen food, ready meal, haccp, co packing, cereal, protein bar, chocolate, condiment, baby food, hot sauce, meat alternative]
  buyers: [plant-manager, procurement, quality]

- id: bakeries
  name: Bakeries
  parent: food-manufacturing
  one: a bakery
  field: baking
  near: [cafes]
  names: [bakeries, baked goods, baked goods manufacturing, commercial bakery, wholesale bakery, patisserie]
  cues: [bakery, bakers, baking, bakehouse, bakeshop, bread, patisserie, boulangerie, backerei, panaderia, pasticceria, bakkerij, cakes, bagels, donuts, padaria]
  hints: [bake, cookie, crumb, dough]
  terms: [sourdough, bread, pastry, croissant, cake, flour, dough, deck oven, cookie, proofing]
  buyers: [chef, plant-manager]

- id: meat-processing
  name: Meat processing
  parent: food-manufacturing
  one: a meat business
  field: the meat trade
  near: [livestock-farms]
  names: [meat processing, meat processor, meatpacking, meat packer, abattoir, slaughterhouse, meat products manufacturing, poultry processor, butchery, meat industry, butcher shop]
  cues: [meats, butchers, butchery, abattoir, sausage, meat packing, poultry, charcuterie, carnes, fleisch, metzgerei, frigorifico, smallgoods]
  hints: [beef, pork, packing, provisions]
  terms: [beef, pork, chicken, sausage, carcass, deboning, bacon, cured meat, halal meat, jerky]

- id: dairy-processing
  name: Dairy processing
  parent: food-manufacturing
  one: a dairy products maker
  field: dairy products
  near: [dairy-farms]
  names: [dairy processing, dairy, dairy processor, dairy product manufacturing, creamery, cheesemaker, dairy company, dairy industry]
  cues: [creamery, cheese, dairy, dairy products, ice cream, yogurt, molkerei, fromagerie, lacteos, latteria, caseificio, milk, gelato]
  terms: [cheese, yogurt, butter, milk powder, whey, pasteurization, ice cream, infant formula, kefir, lactose]

- id: beverages
  name: Beverages
  parent: food-drink
  one: a drinks producer
  field: the drinks business
  near: [drinks-distribution]
  names: [beverages, drinks brand, drinks company, beverage company, beverage brand, beverage manufacturing, soft drinks, drinks industry, wine and spirits, alcohol brand, bottler]
  cues: [beverages, drinks, bottling, bottlers, kombucha, soda, juice, bebidas, getranke, mineral water, spring water]
  hints: [water, tonic]
  terms: [soft drink, energy drink, juice, kombucha, sparkling water, non alcoholic, ready to drink, canning line, bottled water, seltzer, mixer]
  buyers: [plant-manager, procurement]

- id: wineries
  name: Wineries
  parent: beverages
  one: a wine producer
  field: winemaking
  near: [drinks-distribution, orchards]
  names: [wineries, wine producer, vineyard, wine estate, wine industry, wine business, winemaking, wine brand]
  cues: [winery, vineyards, cellars, wine estate, weingut, domaine, vignobles, tenuta, cantine, bodegas, vina, champagne, estate wines, family wines]
  hints: [wines, chateau, estate, quinta, cantina]
  terms: [wine, vintage, viticulture, grape, pinot noir, chardonnay, tasting room, cellar door, oak barrel, natural wine, appellation, sparkling wine]

- id: breweries
  name: Breweries
  parent: beverages
  one: a brewery or cider maker
  field: brewing
  near: [bars, drinks-distribution]
  names: [breweries, brewer, craft brewery, craft beer, beer industry, microbrewery, cidery, beer brand, brewing]
  cues: [brewery, brewing, brewers, beer, brauerei, cerveceria, brouwerij, birrificio, cervejaria, cider, cidery, ales, brewhouse, brew co, bryggeri]
  hints: [brew, hops]
  terms: [beer, ipa, lager, hops, malt, keg, taproom, cask ale, stout, fermenter, cider]

- id: distilleries
  name: Distilleries
  parent: beverages
  one: a spirits producer
  field: distilling
  near: [drinks-distribution]
  names: [distilleries, distiller, spirits brand, craft spirits, spirits company, spirits industry, spirits producer]
  cues: [distillery, distilling, distillers, whisky, whiskey, distillerie, destileria, brennerei, tequila, rum, vodka, bourbon]
  hints: [spirits, gin]
  terms: [whisky, whiskey, gin, vodka, rum, tequila, mezcal, single malt, pot still, liqueur, cask aging]

- id: coffee-tea
  name: Coffee and tea
  parent: beverages
  one: a coffee or tea company
  field: the coffee and tea trade
  near: [cafes]
  names: [coffee and tea, coffee roaster, roastery, coffee company, tea company, coffee brand, tea brand, specialty coffee, coffee importer, coffee industry]
  cues: [roasters, roastery, roasting, coffee roasters, coffee company, tea company, coffee importers, kaffeerosterei, torrefazione, coffee traders]
  hints: [coffee, bean, chai, tea]
  terms: [coffee, green coffee, single origin, coffee beans, cold brew, loose leaf, matcha, cupping, arabica, herbal tea, coffee pod]

- id: food-distribution
  name: Food distribution
  parent: food-drink
  one: a food distributor
  field: food distribution
  near: [wholesale, grocery]
  names: [food distribution, food distributor, food wholesaler, foodservice distributor, wholesale food and beverage, food importer, produce distributor, grocery wholesaler, food broker, specialty food distributor, food supplier]
  cues: [foodservice, food distributors, food distribution, produce, wholesale foods, wholesale grocers, cash and carry, food imports, food brokers, food wholesale, fine foods, food supply]
  hints: [provisions, fresh, purveyors]
  terms: [broadline, cold chain, fresh produce, case pack, restaurant supply, chilled distribution, specialty food, route delivery, frozen distribution, order guide]
  buyers: [retail-buyer, procurement, distributor]

- id: drinks-distribution
  name: Drinks distribution
  parent: food-drink
  one: a drinks distributor or merchant
  field: drinks distribution
  near: [beverages, food-distribution]
  names: [drinks distribution, drinks distributor, beverage distributor, wine importer, wine distributor, beer distributor, wine merchant, spirits distributor, wholesale alcoholic beverages, alcohol distributor, liquor distributor, drinks wholesaler, spirits importer]
  cues: [wine merchants, wine imports, wine importers, wine and spirits distributors, beverage distributors, beer distributors, wine distributors, vintners, wine selections, fine wines, drinks distribution, beverage distributing, weinhandel]
  hints: [wines, distributing, liquor, selections]
  terms: [three tier, on trade, off trade, on premise, depletions, wine portfolio, bonded warehouse, wine list, trade tasting, wine]
  buyers: [retail-buyer, distributor]
