# Natural resources: mining, forestry and fishing.
- id: natural-resources
  name: Natural resources
  one: a natural resources business
  field: natural resources
  near: [energy, agriculture]
  names: [natural resources, resources sector, extractive industries, primary industries, resource company, extractives]
  cues: [natural resources]
  hints: [resources]
  terms: [commodity, raw material, land rights, resource management, harvest quota, resource extraction, resource development, resource economics, mineral resources, land management, public lands, crown land, surface rights, mining concession, resource royalties, social license, indigenous consultation, land reclamation, commodity prices, commodity cycle, fly in, remote camp, geoscience, geology, geological survey, watershed management, sustainable yield, resource nationalism, benefit sharing, land tenure, natural resource management, resource estimate, exploration license, water resources]
  buyers: [operations, procurement, health-safety]

- id: mining
  name: Mining
  parent: natural-resources
  one: a mining company
  field: mining
  near: [metals, oil-gas]
  names: [mining, miner, mining company, mining and metals, metal ore mining, coal mining, quarrying, mineral exploration, nonmetallic mineral mining, quarry, mine, mine site, mine operator, gold miner, junior miner, exploration company, mining contractor, mining services, colliery, mining industry, oil gas and mining]
  cues: [mining, mines, minerals, gold mines, gold corp, coal, quarries, minera, mineracao, bergbau, iron ore, lithium, uranium, nickel, colliery]
  hints: [gold, resources, copper, exploration, silver]
  terms: [ore, open pit, tailings, drill and blast, critical minerals, rare earth, haul truck, mineral processing, underground mine, copper, lithium, core sample, iron ore, gold mine, copper mine, coal, coking coal, nickel, cobalt, zinc, bauxite, graphite, orebody, ore grade, exploration drilling, diamond drilling, jorc, "43 101", mine planning, mine safety, mine closure, mine ventilation, longwall, overburden, heap leach, froth flotation, concentrator, comminution, beneficiation, blasting, lithium brine, base metals, precious metals]
  buyers: [procurement, engineer, maintenance, health-safety, mine-manager]

- id: forestry
  name: Forestry
  parent: natural-resources
  one: a forestry organisation
  field: forestry
  near: [timber, paper]
  names: [forestry, forestry and logging, logging, forest management, timberland, forest owner, logging company, forestry company, logger, forest industry, timber grower, paper and forest products]
  cues: [forestry, logging, forest products, timberlands, forest management, forest service, forestal, forst, skog, tree farm]
  hints: [forest, woodlands]
  terms: [silviculture, tree planting, timber harvest, fsc certification, thinning, woodland creation, seedling, forest inventory, stumpage, plantation, forest, woodland, afforestation, forest carbon, sustainable forestry, timber cruising, timber sale, standing timber, roundwood, log haulage, felling, clearcut, selective harvest, replanting, coppice, skidder, feller buncher, forest road, forest health, bark beetle, fuel reduction, conifer, broadleaf, eucalyptus, pine plantation, pefc, woodlot, forest nursery, deforestation, firewood]
  buyers: [forester]

- id: fishing
  name: Fishing and seafood
  parent: natural-resources
  one: a fishing or seafood business
  field: the seafood trade
  near: [food-manufacturing]
  names: [fishing and seafood, fishing, fisheries, seafood, commercial fishing, seafood product manufacturing, fishing industry, seafood company, seafood processor, fish processor, fishing company, fishing fleet, fishmonger, seafood supplier, ranching and fisheries]
  cues: [fisheries, seafoods, fishing, trawlers, pesquera, fish company, lobster company, fishermen, fishmongers]
  hints: [fish, ocean, catch]
  terms: [trawler, wild caught, fishing quota, tuna, cod, shellfish, bycatch, fish processing, lobster, msc certification, fishing vessel, fishing boat, longline, purse seine, gillnet, trawling, fishing gear, fishing nets, fish landings, fish auction, fish market, fresh fish, frozen fish, smoked fish, fish fillet, whitefish, haddock, pollock, herring, mackerel, sardines, halibut, crab, scallops, prawns, squid, fishmeal, stock assessment, sustainable seafood, overfishing]

- id: aquaculture
  name: Aquaculture
  parent: fishing
  one: an aquaculture business
  field: aquaculture
  near: [farms]
  names: [aquaculture, fish farm, fish farming, salmon farming, shrimp farm, seaweed farming, oyster farm, salmon farm, salmon farmer, shellfish farm, mariculture, fish hatchery, seaweed farm, kelp farm]
  cues: [aquaculture, fish farm, sea farms, oyster farm, oyster company, salmon farm, aquafarms, mariculture, havbruk, acuicultura, trout farm]
  hints: [salmon, aqua, hatchery, kelp, oyster]
  terms: [salmon, sea lice, fish feed, recirculating aquaculture, net pen, smolt, shrimp, seaweed, tilapia, mussel, fish health, farmed fish, farmed salmon, trout, sea bass, sea bream, barramundi, catfish, oysters, clams, kelp, microalgae, aquafeed, broodstock, fingerlings, fish larvae, oyster spat, sea cage, fish pen, grow out, pond culture, biofloc, dissolved oxygen, fish welfare, fish vaccine, wellboat, cleaner fish, biofouling, asc certification, land based salmon]
  buyers: [fish-farmer]
