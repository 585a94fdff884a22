# Environmental services: waste, recycling and environmental advice.
- id: environmental-services
  name: Environmental services
  one: an environmental services company
  field: environmental services
  near: [climate-tech, water-utilities]
  names: [environmental services, environmental sector, environmental company, environmental industry, remediation company, environmental contractor, environmental firm, remediation services, renewables and environment]
  cues: [environmental, environnement, umwelt, ambiental, enviro]
  hints: [eco, green]
  terms: [pollution, remediation, hazardous waste, air quality, spill response, water treatment, contamination, asbestos removal, environmental permit, emissions monitoring, soil remediation, groundwater remediation, bioremediation, site cleanup, superfund, oil spill, spill cleanup, tank cleaning, tank removal, industrial cleaning, vacuum truck, hydro excavation, asbestos abatement, lead abatement, mold remediation, decontamination, pollution control, air scrubber, dust suppression, odor control, stack testing, industrial wastewater, leachate, grease trap, septic pumping, erosion control, environmental compliance, environmental monitoring, pfas treatment, contaminated soil]
  buyers: [operations, health-safety]

- id: waste-recycling
  name: Waste and recycling
  parent: environmental-services
  one: a waste or recycling company
  field: waste and recycling
  near: [environmental-consulting]
  names: [waste and recycling, waste management, recycling, waste collection, waste treatment and disposal, circular economy, recycler, waste hauler, waste company, recycling company, waste contractor, scrap yard, wholesale recyclable materials, materials recovery, waste industry, garbage company, recycling plant]
  cues: [waste, recycling, disposal, recyclers, scrap, skip hire, junk removal, composting, entsorgung, reciclaje, recyclage, landfill, resource recovery, scrap metal]
  hints: [sanitation, salvage, circular, hauling]
  terms: [landfill, materials recovery facility, compost, e waste, food waste, dumpster, curbside collection, scrap metal, waste to energy, plastic recycling, producer responsibility, trash, garbage, rubbish, refuse collection, bin collection, skip hire, roll off, junk removal, transfer station, waste disposal, commercial waste, construction waste, medical waste, organic waste, zero waste, waste diversion, waste sorting, optical sorter, recyclables, chemical recycling, textile recycling, tire recycling, metal recycling, deposit return, incineration, tipping fee, document shredding, upcycling, composting, take back scheme]
  buyers: [operations, fleet-manager, plant-manager, waste-manager]

- id: environmental-consulting
  name: Environmental consulting
  parent: environmental-services
  one: an environmental consultancy
  field: environmental consulting
  near: [engineering-firms, consulting]
  names: [environmental consulting, environmental consultancy, sustainability consultancy, sustainability consulting, esg consultancy, ecological consultancy, environmental consulting firm, ecology consultancy, esg consulting, carbon consultancy, climate consultancy, environmental consultants]
  cues: [environmental consulting, environmental consultants, ecology, ecological, sustainability consulting, environmental engineering, environmental consultancy]
  hints: [sustainability, esg, geo]
  terms: [environmental impact assessment, phase 1 assessment, contaminated land, ecological survey, life cycle assessment, biodiversity net gain, wetland delineation, groundwater, carbon footprint, flood risk, eia, nepa, ceqa, environmental permitting, environmental audit, environmental due diligence, site assessment, habitat survey, bat survey, protected species, ecological appraisal, hydrogeology, air quality assessment, noise assessment, dispersion modeling, stormwater plan, soil sampling, industrial hygiene, asbestos survey, sustainability strategy, sustainability reporting, materiality assessment, net zero strategy, ghg inventory, lca, environmental product declaration, natural capital, cultural resources, mitigation banking, arboricultural survey]

- id: water-treatment-tech
  name: Water technology
  parent: environmental-services
  one: a water technology company
  field: water treatment technology
  near: [water-utilities]
  names: [water technology, water tech, water treatment company, water purification]
  cues: [water technologies, water treatment, water solutions, wassertechnik]
  terms: [water filter, water softener, reverse osmosis, ultrafiltration, membrane bioreactor, ion exchange, activated carbon, uv disinfection, water dosing, desalination, water recycling, greywater, zero liquid discharge, ultrapure water, boiler water, water sensor, package plant, brine treatment]
  buyers: [water-engineer, procurement]
