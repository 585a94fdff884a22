# Agriculture: farms, their suppliers and those who buy their crops.
- id: agriculture
  name: Agriculture
  one: an agricultural business
  field: agriculture
  near: [food-drink]
  names: [agriculture, agribusiness, agricultural, ag, agri, agrifood, agri food, agriculture forestry fishing and hunting, food and agriculture]
  cues: [agriculture, agricultural, agri, agro, agribusiness, agricola, agrar, agropecuaria]
  hints: [rural, harvest]
  terms: [crop, harvest, livestock, soil health, irrigation, acreage, regenerative agriculture, smallholder, farmland, growing season]
  buyers: [farmer]

- id: farms
  name: Farms
  parent: agriculture
  one: a farming business
  field: farming
  names: [farms, farming, family farm, farm business, organic farm, farming operation]
  cues: [farms, farming, family farm, fazenda, finca, ferme, bauernhof, homestead, farmstead]
  hints: [acres, estate, organics, pastures]
  terms: [tractor, harvest, pasture, farm labor, crop rotation, barn, farm subsidy, organic certification, hectare, farm shop]
  buyers: [farmer]

- id: crop-farms
  name: Crop farms
  parent: farms
  one: a crop farm
  field: growing crops
  near: [grain-trading]
  names: [crop farms, arable farm, arable farming, grain farm, row crop farm, crop production, crop farming, broadacre, vegetable farm]
  cues: [grain farms, arable, potato farms, cropping, plantations, rice farms, vegetable farms, tea estate]
  hints: [growers, grain, potato]
  terms: [wheat, corn, soybean, barley, canola, potato, cover crop, no till, combine harvester, crop yield, sugar cane, cotton]

- id: dairy-farms
  name: Dairy farms
  parent: farms
  one: a dairy farm
  field: dairy farming
  near: [dairy-processing, livestock-farms]
  names: [dairy farms, dairy farming, milk producer, dairy herd, dairy operation]
  cues: [dairy farm, holsteins, dairy farming, milchhof]
  hints: [dairy, jerseys]
  terms: [milking, milking parlor, dairy cow, heifer, mastitis, calving, silage, milk yield, robotic milking, somatic cell count]
  buyers: [farmer, veterinarian]

- id: livestock-farms
  name: Livestock farms
  parent: farms
  one: a livestock farm or ranch
  field: raising livestock
  near: [dairy-farms, meat-processing]
  names: [livestock farms, ranch, ranching, livestock, cattle ranch, poultry farm, pig farm, sheep farm, feedlot, ranching and fisheries, animal production, beef farm]
  cues: [ranch, cattle, livestock, feedlot, feedyard, angus, poultry farm, egg farm, pastoral company, herefords, hog farm, pig farm, ganaderia, land and cattle]
  hints: [poultry, eggs, station, feeders]
  terms: [beef cattle, sheep, swine, broiler, laying hen, grazing, lambing, herd, animal feed, breeding stock, grass fed]
  buyers: [farmer, veterinarian]

- id: horticulture
  name: Horticulture
  parent: farms
  one: a commercial grower
  field: horticulture
  near: [orchards, landscaping]
  names: [horticulture, greenhouse grower, plant nursery, vertical farming, indoor farming, floriculture, flower farm, market garden, controlled environment agriculture, fresh produce grower]
  cues: [greenhouses, horticulture, plant nursery, wholesale nursery, tree nursery, growers, flower farm, hydroponics, mushrooms, vertical farms, kwekerij, vivero, glasshouses]
  hints: [nurseries, plants, greens, flowers]
  terms: [greenhouse, hydroponic, seedling, cut flowers, leafy greens, tomato, propagation, grow light, bedding plants, polytunnel]

- id: orchards
  name: Orchards
  parent: farms
  one: a fruit or nut grower
  field: fruit growing
  near: [horticulture, wineries]
  names: [orchards, fruit grower, fruit farm, nut grower, tree fruit, berry farm, citrus grower]
  cues: [orchards, fruit farm, fruit growers, berry farm, citrus, almonds, olive grove, obsthof, fruit company]
  hints: [fruit, groves, berries, apple]
  terms: [apple, cherry, almond, avocado, blueberry, pollination, packhouse, fruit picking, rootstock, frost protection, stone fruit]

- id: farm-supplies
  name: Farm supplies
  parent: agriculture
  one: a farm supplier
  field: farm inputs
  near: [farm-machinery, chemicals]
  names: [farm supplies, ag retailer, ag retail, farm inputs, agricultural inputs, crop inputs, seed company, fertilizer company, feed mill, agrochemicals, agricultural chemical manufacturing, animal feed manufacturing, farm cooperative, farm co op, agricultural merchant]
  cues: [farm supply, fertilizer, feeds, feed mill, agronomy, crop protection, crop science, farmers cooperative, farmers co op, animal nutrition, ag supply, agrochemicals, feed and seed, agri supplies, rural supplies, semillas, seed company, seed house, hybrids]
  hints: [ag, co op, crop, farmers, seeds]
  terms: [fertilizer, seed, pesticide, herbicide, animal feed, biostimulant, fungicide, soil testing, feed additive, crop nutrition, seed treatment]
  buyers: [procurement, distributor]

- id: farm-machinery
  name: Farm machinery
  parent: agriculture
  one: a farm machinery maker or dealer
  field: farm machinery
  near: [machinery, farm-supplies]
  names: [farm machinery, agricultural machinery, farm equipment, agricultural equipment, tractor dealer, farm equipment dealer, ag equipment]
  cues: [tractor, implement, farm equipment, farm machinery, agricultural machinery, ag equipment, landtechnik, landmaschinen, irrigation]
  hints: [equipment]
  terms: [tractor, combine harvester, baler, sprayer, planter, tillage, center pivot, autosteer, milking equipment, grain dryer]

- id: agtech
  name: Agtech
  parent: agriculture
  one: an agricultural technology company
  field: agricultural technology
  near: [farm-supplies, farm-machinery]
  names: [agtech, agritech, ag tech, agri tech, agricultural technology, precision agriculture, farm tech, farm software, agrifoodtech]
  cues: [agtech, agritech, agrotech, precision ag, ag technologies]
  hints: [agri, crop, farm, soil]
  terms: [farm management software, soil sensor, crop monitoring, variable rate, yield mapping, weeding robot, livestock tracking, smart irrigation, satellite crop imagery, virtual fencing]

- id: grain-trading
  name: Grain trading
  parent: agriculture
  one: an agricultural commodity trader
  field: agricultural commodities
  near: [crop-farms, import-export]
  names: [grain trading, grain trader, grain merchant, grain elevator, agricultural commodities, commodity trading, commodity trader, wholesale raw farm products, grain handler]
  cues: [grain, commodities, grain elevator, oilseeds]
  hints: [elevator, milling, trading]
  terms: [wheat, soybean, oilseed, grain storage, hedging, origination, futures contract, silo, basis price, pulses, cocoa]

- id: equine
  name: Equine
  parent: agriculture
  one: an equine business
  field: the horse world
  near: [veterinary]
  names: [equine, equestrian, horse industry, stud farm, riding school, horse racing, livery yard, stables]
  cues: [equine, equestrian, stables, stud, thoroughbreds, riding school, riding center, bloodstock, horse farm, livery, saddlery, racecourse, haras, gestut]
  hints: [horse, racing]
  terms: [horse, dressage, show jumping, farrier, foal, saddle, racehorse, eventing, horse boarding, stallion]

- id: cannabis
  name: Cannabis
  parent: agriculture
  one: a cannabis or hemp business
  field: the cannabis trade
  names: [cannabis, marijuana, hemp, dispensary, cbd, medical cannabis]
  cues: [cannabis, hemp, dispensary, cbd, marijuana, canna]
  hints: [leaf, botanicals]
  terms: [thc, cannabinoid, edibles, seed to sale, terpene, pre roll, cannabis cultivation, tincture, adult use, extraction lab]
