# Energy technologies, natural resources and environmental work.
- name: solar farms
  terms: [utility-scale solar, solar farm, photovoltaic, solar pv, pvsyst, ground-mount, solar tracker, community solar, agrivoltaics, solar epc, solar park, solar development]
- name: rooftop solar
  terms: [rooftop solar, residential solar, solar panel, nabcep, net metering, solar installer, commercial solar, microinverter, solar installation, c&i solar, powerwall, solar carport]
- name: offshore wind
  terms: [offshore wind, floating wind, monopile, crew transfer vessel, array cable, boem, export cable, offshore substation, jack-up vessel, seabed lease, scotwind, offshore renewables]
- name: wind turbines
  terms: [onshore wind, wind farm, wind turbine, repowering, turbine blade, wind resource assessment, nacelle, gwo, windpro, wind energy, wind power, blade repair]
- name: grid storage
  terms: [battery storage, bess, energy storage, grid-scale battery, long-duration storage, flow battery, pumped hydro, megapack, frequency response, thermal storage, ul 9540, solar plus storage]
- name: battery cells
  terms: [lithium-ion, cathode, anode, solid-state battery, battery cell, lfp, battery management system, battery pack, battery recycling, sodium-ion, electrochemistry, black mass]
- name: hydrogen
  terms: [hydrogen, electrolyzer, fuel cell, green ammonia, electrolysis, power-to-x, solid oxide, green hydrogen, 45v, pem stack, hydrogen refueling, e-methanol]
- name: nuclear power
  terms: [small modular reactor, nuclear reactor, nuclear power, nuclear decommissioning, spent fuel, nrc licensing, radioactive waste, uranium, nuclear fusion, tokamak, fusion energy, nuclear safety]
- name: water and earth power
  terms: [hydropower, hydroelectric, geothermal, tidal energy, wave energy, run-of-river, dam safety, marine energy, enhanced geothermal, ferc relicensing, penstock, small hydro]
- name: bioenergy
  terms: [biogas, anaerobic digestion, biomethane, renewable natural gas, biofuel, sustainable aviation fuel, biodiesel, ethanol, renewable diesel, biomass, waste-to-energy, lcfs]
- name: power grids
  terms: [grid connection, interconnection queue, substation, transmission line, hvdc, switchgear, protection relay, high voltage, grid interconnection, power systems, transmission planning, grid modernization]
- name: flexible demand
  terms: [demand response, virtual power plant, microgrid, distributed energy, smart grid, smart meter, vehicle-to-grid, demand flexibility, advanced metering, behind-the-meter, load shifting, grid edge]
- name: power markets
  terms: [power purchase agreement, ppa, offtake, energy trading, ercot, pjm, caiso, capacity market, power trading, rate case, electricity market, ofgem, ferc]
- name: energy access
  terms: [off-grid, mini-grid, energy access, solar home system, paygo, clean cooking, rural electrification, cookstove, gogla, energy poverty, fuel poverty, solar lantern]
- name: building retrofit
  terms: [heat pump, energy retrofit, energy efficiency, weatherization, energy audit, pas 2035, building electrification, district heating, heat network, home insulation, building decarbonization, energy performance contract]
- name: vehicle charging
  terms: [ev charging, charge point, evse, ocpp, dc fast charging, nevi, fleet electrification, depot charging, charging station, ev charger, charging infrastructure, electric bus]
- name: carbon removal
  terms: [carbon capture, ccus, direct air capture, carbon removal, biochar, enhanced weathering, co2 storage, 45q, carbon sequestration, beccs, ocean alkalinity, carbon mineralization]
- name: carbon markets
  terms: [carbon credit, carbon offset, voluntary carbon market, verra, emissions trading, redd, cbam, carbon pricing, eu ets, cap and trade, carbon market, carbon trading]
- name: oil and gas wells
  terms: [upstream oil, drilling rig, well completions, reservoir engineering, hydraulic fracturing, shale, permian, subsea, fpso, wellbore, oilfield, deepwater]
- name: refining and pipelines
  terms: [refinery, petrochemical, lng, midstream, gas pipeline, pipeline integrity, tank farm, gas processing, phmsa, liquefaction, crude oil, regasification]
- name: mineral exploration
  terms: [mineral exploration, jorc, ni 43-101, critical minerals, rare earth, lithium brine, orebody, drill program, junior miner, pdac, resource estimation, exploration geology]
- name: mine operations
  terms: [open pit, underground mining, tailings, mineral processing, mine planning, drill and blast, mine closure, heap leach, quarry, msha, iron ore, copper mine, gold mine]
- name: water treatment
  terms: [wastewater, water treatment, desalination, reverse osmosis, drinking water, sewage, water reuse, membrane filtration, biosolids, non-revenue water, npdes, effluent]
- name: floods and adaptation
  terms: [flood risk, stormwater, climate adaptation, climate resilience, sea level rise, hydrology, floodplain, hec-ras, coastal erosion, flood defense, sustainable drainage, levee]
- name: contaminated land
  terms: [contaminated land, soil remediation, brownfield, superfund, pfas, groundwater contamination, environmental site assessment, asbestos, vapor intrusion, cercla, hazardous waste, environmental remediation]
- name: environmental permits
  terms: [environmental impact assessment, nepa, environmental permitting, wetland delineation, ecological survey, biodiversity net gain, protected species, air permit, clean water act, esia, endangered species act, habitat survey]
- name: recycling
  terms: [circular economy, recycling, extended producer responsibility, materials recovery facility, zero waste, e-waste, deposit return, scrap metal, landfill diversion, upcycling, take-back scheme, remanufacturing]
- name: food waste
  terms: [food waste, composting, food rescue, surplus food, organics recycling, food recovery, upcycled food, food redistribution, gleaning, compost, fareshare, food loss]
- name: land conservation
  terms: [rewilding, habitat restoration, land trust, conservation easement, biodiversity, wildlife conservation, peatland, nature-based solutions, protected area, endangered species, anti-poaching, ecological restoration]
- name: oceans
  terms: [marine conservation, coral reef, ocean plastic, blue economy, marine protected area, mangrove, seagrass, blue carbon, oceanography, marine biology, marine mammal, ocean conservation]
- name: wildfire
  terms: [wildfire, bushfire, prescribed burn, wildland fire, fuels reduction, defensible space, forest fire, hotshot crew, cal fire, fire ecology, wildland urban interface, controlled burn]
- name: renewable site development
  terms: [site origination, land origination, landowner agreements, greenfield development, ready-to-build, renewables development, development consent order, energy siting, renewable permitting, notice to proceed, solar lease, wind lease]
- name: clean energy incentives
  terms: [inflation reduction act, investment tax credit, production tax credit, 45x, tax credit transfer, feed-in tariff, contracts for difference, renewable energy certificate, srec, loan programs office, 48c, renewables obligation]
- name: energy buying
  terms: [energy procurement, energy broker, utility bill, energy management, iso 50001, esos compliance, submetering, energy costs, demand charges, retail energy, energy bills, certified energy manager]
- name: industrial heat
  terms: [industrial decarbonization, waste heat recovery, process heat, cogeneration, industrial heat, steam system, hard-to-abate, heat battery, industrial electrification, pinch analysis, chp plant, fuel switching]
- name: thermal power
  terms: [gas turbine, combined cycle, steam turbine, ccgt, peaker, coal plant, power station, genset, diesel generator, hrsg, backup generator, standby power]
- name: power line work
  terms: [lineman, lineworker, overhead lines, vegetation management, storm restoration, utility pole, cable jointing, outage management, undergrounding, distribution automation, pole attachment, live line]
- name: water networks
  terms: [water mains, leak detection, sewer, pump station, water metering, combined sewer overflow, lead service line, cipp lining, epanet, water distribution, awwa, septic]
- name: rubbish collection
  terms: [waste collection, landfill, transfer station, waste hauling, skip hire, dumpster, curbside collection, refuse collection, solid waste, junk removal, roll-off, kerbside]
- name: community consent
  terms: [social license, community benefit agreement, public consultation, fpic, stakeholder consultation, community liaison, equator principles, involuntary resettlement, just transition, local opposition, public participation, iap2]
- name: fuel retail
  terms: [forecourt, gas station, petrol station, c-store, truck stop, fuel card, propane, heating oil, fuel distribution, lpg, fuel retail, nacs show]
