# Food and drink: making and distributing it.
- id: food-drink
  name: Food and drink
  one: a food or drink business
  field: the food and drink trade
  near: [consumer-goods, restaurants]
  names: [food and drink, food and beverage, food industry, food company, food business, food and beverage manufacturing, food and beverage services, food sector, food tech, foodtech, food, f and b, food startup, natural foods, food and beverage company, plant based, plant protein]
  cues: [food and beverage, food and drink]
  hints: [food, organic, gourmet, kitchen]
  terms: [ingredient, recipe, flavor, shelf life, food safety, nutrition, organic food, gluten free, private label, vegan, vegetarian, dairy free, allergen, clean label, non gmo, halal, kosher, fair trade, functional food, better for you, sugar reduction, keto, high protein, artisan food, gourmet food, specialty foods, local food, food innovation, food science, food labeling, food traceability, food supply chain, recipe development, fermented foods, natural products, expo west, fancy food, farm to fork, food trends, sensory panel]
  buyers: [procurement, plant-manager, quality]

- id: food-manufacturing
  name: Food manufacturing
  parent: food-drink
  one: a food producer
  field: food production
  near: [beverages, food-distribution]
  names: [food manufacturing, food manufacturer, food producer, food production, food processing, food processor, food brand, packaged food, snack brand, co packer, copacker, food ingredients, confectionery, alternative protein, food factory, food maker, food plant, snack company, chocolate maker, ingredient supplier, flour mill, sugar and confectionery product manufacturing, fruit and vegetable preserves manufacturing, grain and oilseed milling, snack food, cannery, co manufacturer, protein bar, snack bar, energy bar, chocolate bar]
  cues: [foods, food products, snacks, confectionery, chocolate, chocolatier, candy, ingredients, flour mills, sauces, spices, frozen foods, alimentos, alimentaire, alimentari, lebensmittel, gida, food processing, sugar, pasta, biscuits]
  hints: [nutrition, mills, brands, naturals]
  terms: [snack, sauce, granola, frozen food, ready meal, haccp, co packing, cereal, chocolate, condiment, baby food, hot sauce, meat alternative, chips and crisps, potato chips, popcorn, crackers, biscuits, candy, sweets, nut butter, jam, honey, pickles, kimchi, salsa, hummus, salad dressing, olive oil, spices, seasoning, pasta, noodles, soup, canned food, tofu, cultivated meat, pea protein, flavorings, sweetener, brcgs, sqf, retort]
  buyers: [plant-manager, procurement, quality]

- id: bakeries
  name: Bakeries
  parent: food-manufacturing
  one: a bakery
  field: baking
  near: [cafes]
  names: [bakeries, baked goods, baked goods manufacturing, commercial bakery, wholesale bakery, patisserie, bakery chain, craft bakery, bread maker, cake shop, industrial bakery]
  cues: [bakery, bakers, baking, bakehouse, bakeshop, bread, patisserie, boulangerie, backerei, panaderia, pasticceria, bakkerij, cakes, bagels, donuts, padaria, konditorei, pasteleria, bageri, piekarnia]
  hints: [bake, cookie, crumb, dough]
  terms: [sourdough, bread, pastry, croissant, cake, flour, dough, deck oven, cookie, proofing, artisan bread, baguette, loaves, bagel, brioche, buns, flatbread, tortilla, donut, doughnut, muffin, scone, brownie, cupcake, macaron, pies, tarts, cheesecake, celebration cake, viennoiserie, par baked, frozen dough, bake off, yeast, laminated dough, spiral mixer, rack oven, icing, cake decorating, baking]
  buyers: [chef, plant-manager, baker]

- id: meat-processing
  name: Meat processing
  parent: food-manufacturing
  one: a meat business
  field: the meat trade
  near: [livestock-farms]
  names: [meat processing, meat processor, meatpacking, meat packer, abattoir, slaughterhouse, meat products manufacturing, poultry processor, butchery, meat industry, butcher shop, meat company, meat plant, packing plant, meat supplier, meat producer, beef processor, pork processor]
  cues: [meats, butchers, butchery, abattoir, sausage, meat packing, poultry, charcuterie, carnes, fleisch, metzgerei, frigorifico, smallgoods, boucherie, carniceria, macelleria, slagerij]
  hints: [beef, pork, packing, provisions]
  terms: [beef, pork, chicken, sausage, carcass, deboning, bacon, cured meat, halal meat, jerky, meat, fresh meat, red meat, ground beef, steaks, ham, salami, charcuterie, deli meat, hot dogs, burger patties, smoked meat, dry aged, primal cuts, portion cutting, case ready, boxed beef, slaughter, kill floor, boning hall, offal, rendering plant, sausage casing, meat inspection, fsis, poultry processing, further processing, venison, meat curing, cutting room]

- id: dairy-processing
  name: Dairy processing
  parent: food-manufacturing
  one: a dairy products maker
  field: dairy products
  near: [dairy-farms]
  names: [dairy processing, dairy, dairy processor, dairy product manufacturing, creamery, cheesemaker, dairy company, dairy industry, cheese maker, cheese company, dairy co op, dairy cooperative, dairy brand, milk processor, dairy plant, ice cream maker]
  cues: [creamery, cheese, dairy, dairy products, ice cream, yogurt, molkerei, fromagerie, lacteos, latteria, caseificio, milk, gelato]
  terms: [cheese, yogurt, butter, milk powder, whey, pasteurization, ice cream, infant formula, kefir, lactose, milk, fluid milk, uht, cream cheese, sour cream, cheddar, mozzarella, goat cheese, artisan cheese, farmstead cheese, cheesemaking, affinage, curd, rennet, starter cultures, greek yogurt, skyr, ghee, paneer, gelato, frozen dessert, casein, milk protein, dairy ingredients, homogenization, spray drying, milk collection, condensed milk, buttermilk, cultured dairy]

- id: beverages
  name: Beverages
  parent: food-drink
  one: a drinks producer
  field: the drinks business
  near: [drinks-distribution]
  names: [beverages, drinks brand, drinks company, beverage company, beverage brand, beverage manufacturing, soft drinks, drinks industry, wine and spirits, alcohol brand, bottler, drinks maker, drinks producer, beverage maker, beverage industry, bottling plant, alcohol industry, alcoholic beverages]
  cues: [beverages, drinks, bottling, bottlers, kombucha, soda, juice, bebidas, getranke, mineral water, spring water]
  hints: [water, tonic]
  terms: [energy drink, juice, kombucha, sparkling water, non alcoholic, ready to drink, canning line, bottled water, seltzer, mixer, soda, cola, lemonade, tonic water, ginger beer, iced tea, sports drink, functional beverage, functional drink, cold pressed juice, coconut water, oat drink, plant milk, mineral water, flavored water, cordial, drink syrup, canned cocktail, hard seltzer, alcohol free, low and no, mocktail, carbonated, bottling, hot fill, aseptic filling, beverage formulation, direct store delivery, prebiotic soda, rtd]
  buyers: [plant-manager, procurement]

- id: wineries
  name: Wineries
  parent: beverages
  one: a wine producer
  field: winemaking
  near: [drinks-distribution, orchards]
  names: [wineries, wine producer, vineyard, wine estate, wine industry, wine business, winemaking, wine brand, wine company, wine maker, wine grower, wine label, champagne house, wine trade, wine and spirits]
  cues: [winery, vineyards, cellars, wine estate, weingut, domaine, vignobles, tenuta, cantine, bodegas, vina, champagne, estate wines, family wines, wijngoed, vinedos, azienda vitivinicola]
  hints: [wines, chateau, estate, quinta, cantina]
  terms: [wine, vintage, viticulture, grape, pinot noir, chardonnay, tasting room, cellar door, oak barrel, natural wine, appellation, sparkling wine, red wine, white wine, rose wine, cabernet, merlot, syrah, shiraz, malbec, riesling, sauvignon blanc, prosecco, champagne, varietal, terroir, vines, grape harvest, wine grapes, oenology, enology, malolactic, barrel aging, custom crush, bulk wine, wine club, wine tasting, wine tourism, biodynamic, estate grown, single vineyard, cuvee]
  buyers: [winemaker, viticulturist]

- id: breweries
  name: Breweries
  parent: beverages
  one: a brewery or cider maker
  field: brewing
  near: [bars, drinks-distribution]
  names: [breweries, brewer, craft brewery, craft beer, beer industry, microbrewery, cidery, beer brand, brewing, brewing company, beer company, brewpub, cider maker, craft brewer, meadery]
  cues: [brewery, brewing, brewers, beer, brauerei, cerveceria, brouwerij, birrificio, cervejaria, cider, cidery, ales, brewhouse, brew co, bryggeri, brasserie artisanale, browar, pivovar]
  hints: [brew, hops]
  terms: [beer, ipa, lager, hops, malt, keg, taproom, cask ale, stout, fermenter, cider, pale ale, pilsner, hazy ipa, sour beer, wheat beer, real ale, saison, ales, brewhouse, mash tun, wort, brite tank, dry hopping, brewing yeast, malting, spent grain, contract brewing, mobile canning, kegging, growler, hectoliter, barrel aged beer, seasonal beer, alcohol free beer, beer duty, tap handle, hard cider, mead, homebrew, brewery tour]
  buyers: [brewer]

- id: distilleries
  name: Distilleries
  parent: beverages
  one: a spirits producer
  field: distilling
  near: [drinks-distribution, breweries]
  names: [distilleries, distiller, spirits brand, craft spirits, spirits company, spirits industry, spirits producer, spirits, spirits maker, whisky maker, gin brand, liquor brand, distilling, wine and spirits]
  cues: [distillery, distilling, distillers, whisky, whiskey, distillerie, destileria, brennerei, tequila, rum, vodka, bourbon]
  hints: [spirits, gin]
  terms: [whisky, whiskey, gin, vodka, rum, tequila, mezcal, single malt, pot still, liqueur, cask aging, bourbon, scotch, rye whiskey, brandy, cognac, agave, aperitif, amaro, vermouth, bitters, moonshine, aquavit, absinthe, baijiu, soju, distillation, column still, copper still, mash bill, new make, cask strength, single cask, cask finish, rickhouse, cooperage, neutral spirit, gin botanicals, independent bottler, spirits duty, distillery tour]
  buyers: [distiller]

- id: coffee-tea
  name: Coffee and tea
  parent: beverages
  one: a coffee or tea company
  field: the coffee and tea trade
  near: [cafes]
  names: [coffee and tea, coffee roaster, roastery, coffee company, tea company, coffee brand, tea brand, specialty coffee, coffee importer, coffee industry, tea producer, tea importer, coffee producer, coffee farm, tea estate, coffee trader]
  cues: [roasters, roastery, roasting, coffee roasters, coffee company, tea company, coffee importers, kaffeerosterei, torrefazione, coffee traders]
  hints: [coffee, bean, chai, tea]
  terms: [coffee, green coffee, single origin, coffee beans, cold brew, loose leaf, matcha, cupping, arabica, herbal tea, coffee pod, coffee roasting, roasted coffee, ground coffee, instant coffee, espresso blend, decaf, robusta, micro lot, direct trade, washed process, q grader, roast profile, coffee subscription, wholesale coffee, office coffee, coffee capsule, coffee cherry, washing station, tea, black tea, green tea, oolong, rooibos, chai, tea bags, tea blending, yerba mate, tisane, coffee grinder]
  buyers: [coffee-roaster]

- id: food-distribution
  name: Food distribution
  parent: food-drink
  one: a food distributor
  field: food distribution
  near: [wholesale, grocery]
  names: [food distribution, food distributor, food wholesaler, foodservice distributor, wholesale food and beverage, food importer, produce distributor, grocery wholesaler, food broker, specialty food distributor, food supplier, produce wholesaler, foodservice supplier, grocery distributor, natural foods distributor, food wholesale, cash and carry, food hub, seafood distributor, meat distributor, restaurant supplier]
  cues: [foodservice, food distributors, food distribution, produce, wholesale foods, wholesale grocers, cash and carry, food imports, food brokers, food wholesale, fine foods, food supply]
  hints: [provisions, fresh, purveyors]
  terms: [broadline, cold chain, fresh produce, case pack, restaurant supply, chilled distribution, specialty food, route delivery, frozen distribution, order guide, foodservice distribution, wholesale produce, wholesale food, fruit and veg, dry goods, ambient goods, chilled and frozen, multi temperature, refrigerated delivery, center of plate, imported foods, ethnic foods, fine foods, bulk ingredients, catering supplies, perishables, terminal market, redistribution, drop size, split case, catch weight, distributor markup, food brokerage, food show, street accounts, delivered wholesale, van sales, ripening rooms, chef ordering, wholesale grocery]
  buyers: [retail-buyer, procurement, distributor]

- id: drinks-distribution
  name: Drinks distribution
  parent: food-drink
  one: a drinks distributor or merchant
  field: drinks distribution
  near: [beverages, food-distribution]
  names: [drinks distribution, drinks distributor, beverage distributor, wine importer, wine distributor, beer distributor, wine merchant, spirits distributor, wholesale alcoholic beverages, alcohol distributor, liquor distributor, drinks wholesaler, spirits importer, wine wholesaler, beer wholesaler, liquor wholesaler, beverage wholesaler, drinks importer, beer importer, alcohol importer, negociant, wine and spirits]
  cues: [wine merchants, wine imports, wine importers, wine and spirits distributors, beverage distributors, beer distributors, wine distributors, vintners, wine selections, fine wines, drinks distribution, beverage distributing, weinhandel]
  hints: [wines, distributing, liquor, selections]
  terms: [three tier, on trade, off trade, on premise, depletions, wine portfolio, bonded warehouse, wine list, trade tasting, wine, wine import, wine distribution, beer distribution, spirits distribution, beverage distribution, imported wine, fine wine, en primeur, off premise, by the glass, wine allocation, spirits portfolio, agency brands, control state, distribution rights, excise duty, duty suspended, awrs, label approval, ttb, keg delivery, cellar services, portfolio tasting, wine broker, wholesale wine, wholesale spirits, back bar placement, beverage alcohol, franchise law, grower champagne]
  buyers: [retail-buyer, distributor]
