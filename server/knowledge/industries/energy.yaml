# Energy: producing, moving and storing it, and cutting its emissions.
- id: energy
  name: Energy
  one: an energy business
  field: the energy sector
  names: [energy, energy company, energy sector, energy industry, power sector, power generation, electric power generation, energy and utilities, power producer, independent power producer, ipp, energy firm, power station, fossil fuel electric power generation, energy technology, energy services company, power plant, gas plant]
  cues: [energy, energia, energie, energi, enerji]
  hints: [power, resources]
  terms: [megawatt, electricity, energy transition, energy trading, energy efficiency, power purchase agreement, natural gas, energy market, kilowatt hour, gigawatt, baseload, peaker plant, gas turbine, combined cycle, cogeneration, combined heat, coal plant, power trading, wholesale power, capacity market, energy prices, energy security, energy policy, energy management, energy audit, energy procurement, energy savings, energy infrastructure, distributed energy, off grid, energy access, electrification, levelized cost, offtake, power project, waste heat, ancillary services, energy storage systems]
  buyers: [engineer, procurement, operations]

- id: oil-gas
  name: Oil and gas
  parent: energy
  one: an oil and gas company
  field: oil and gas
  near: [chemicals, mining]
  names: [oil and gas, oil company, oil and energy, petroleum, oilfield services, oil industry, refinery, oil gas and mining, oil major, fossil fuels, fuel distributor, gas producer, oil producer, oil firm, oil extraction, natural gas extraction, oil and coal product manufacturing, pipeline transportation, wholesale petroleum and petroleum products, drilling contractor, pipeline operator, refiner, e and p, oilfield]
  cues: [oil, petroleum, oil and gas, oilfield, drilling, midstream, refining, refinery, lng, petroleo, subsea, propane, fuels, pipeline]
  hints: [gas, offshore, petro, exploration, resources]
  terms: [crude oil, upstream, downstream, drilling rig, wellhead, lng, fracking, reservoir, offshore platform, diesel, methane leak, shale, oil well, gas well, well completion, well intervention, workover, wireline, coiled tubing, drilling fluids, hydraulic fracturing, artificial lift, oil sands, midstream, gas processing, gas pipeline, pipeline integrity, subsea, fpso, deepwater, seismic survey, hydrocarbon, refining, tank farm, flaring, produced water, mineral rights, permian, heating oil, propane, barrels]
  buyers: [procurement, engineer, health-safety, operations]

- id: renewables
  name: Renewable energy
  parent: energy
  one: a clean energy company
  field: renewable energy
  near: [climate-tech, electric-utilities]
  names: [renewable energy, renewables, clean energy, green energy, renewables and environment, renewable energy power generation, services for renewable energy, renewable energy equipment manufacturing, hydropower, geothermal, bioenergy, renewable developer, hydroelectric power generation, geothermal electric power generation, biomass electric power generation, biofuel, clean power, renewable power, biogas, green power]
  cues: [renewables, renewable energy, clean energy, green energy, green power, clean power, geothermal, biogas, bioenergy, biofuels, hydropower, renovables, renouvelables]
  hints: [green, hydro, power]
  terms: [power purchase agreement, grid connection, biomass, anaerobic digestion, tidal power, renewable certificate, interconnection, feed in tariff, sustainable aviation fuel, microgrid, hydroelectric, run of river, pumped hydro, wave energy, marine energy, geothermal well, biomethane, renewable natural gas, biodiesel, renewable diesel, ethanol, digester, ppa, contract for difference, tax equity, production tax credit, guarantees of origin, community energy, utility scale, curtailment, capacity factor, balance of plant, mini grid, green tariff, renewable project, clean electricity, wind and solar, renewable generation, shovel ready]
  buyers: [engineer, project-manager, procurement]

- id: solar
  name: Solar
  parent: renewables
  one: a solar company
  field: solar power
  near: [energy-storage, electrical-contractors, wind]
  names: [solar, solar energy, solar power, solar installer, solar developer, solar electric power generation, photovoltaics, solar company, solar epc, pv installer, solar manufacturer, solar industry, solar firm]
  cues: [solar, photovoltaic, solar energy, solar power, solaire, photovoltaik, solartechnik]
  hints: [sun, pv, helio]
  terms: [solar panel, inverter, rooftop solar, solar farm, net metering, pv module, community solar, solar tracker, perovskite, agrivoltaics, solar installation, residential solar, commercial solar, solar array, solar cell, solar module, solar park, solar pv, pv system, ground mount, solar carport, floating solar, solar racking, microinverter, string inverter, bifacial, polysilicon, thin film solar, solar thermal, solar hot water, concentrated solar, solar lease, solar loan, solar plus storage, solar home system, irradiance, panel cleaning, nabcep, kwp, solar roof]

- id: wind
  name: Wind power
  parent: renewables
  one: a wind power company
  field: wind power
  near: [solar, electric-utilities]
  names: [wind power, wind energy, offshore wind, onshore wind, wind electric power generation, wind developer, wind industry, wind farm, turbine maker, turbine manufacturer, wind company, wind operator]
  cues: [wind energy, wind power, offshore wind, wind farm, windpower, windkraft, eolica, windpark]
  hints: [wind]
  terms: [wind turbine, turbine blade, nacelle, monopile, floating wind, repowering, blade inspection, wind resource, rotor, array cable, wind project, wind park, turbine tower, turbine maintenance, turbine installation, blade repair, blade recycling, leading edge erosion, yaw system, pitch control, jacket foundation, transition piece, offshore substation, export cable, crew transfer vessel, service operation vessel, jack up vessel, met mast, wind measurement, wake effect, wind yield, seabed lease, gwo training, small wind, vertical axis, shadow flicker, wind lease, scour protection, metocean]

- id: energy-storage
  name: Energy storage
  parent: renewables
  one: a battery or energy storage company
  field: batteries and energy storage
  near: [ev-charging, automotive]
  names: [energy storage, battery company, battery maker, battery storage, battery manufacturer, battery technology, battery industry, battery startup, battery developer, storage developer, cell manufacturer, batteries]
  cues: [battery, energy storage, batterie]
  hints: [volt, cell, ion, storage]
  terms: [lithium ion, bess, solid state battery, cathode, anode, battery management system, gigafactory, flow battery, long duration storage, battery recycling, battery pack, battery cell, battery module, battery materials, battery testing, battery analytics, home battery, grid battery, grid scale storage, lfp, nmc, sodium ion, lead acid, silicon anode, battery electrolyte, battery separator, electrode coating, energy density, cycle life, thermal runaway, state of charge, second life battery, black mass, battery swapping, supercapacitor, flywheel, thermal storage, peak shaving, behind the meter, frequency response]

- id: hydrogen
  name: Hydrogen
  parent: renewables
  one: a hydrogen company
  field: hydrogen energy
  near: [chemicals]
  names: [hydrogen, green hydrogen, fuel cell company, hydrogen energy, hydrogen producer, hydrogen company, fuel cell manufacturing, hydrogen economy]
  cues: [hydrogen, fuel cell, wasserstoff, hydrogene]
  hints: [h2]
  terms: [electrolyzer, electrolyser, fuel cell, green ammonia, e fuel, hydrogen refueling, electrolysis, power to x, pem stack, hydrogen storage, blue hydrogen, clean hydrogen, liquid hydrogen, natural hydrogen, hydrogen production, hydrogen hub, hydrogen pipeline, hydrogen blending, hydrogen tank, hydrogen compressor, hydrogen truck, alkaline electrolyzer, solid oxide, proton exchange membrane, membrane electrode, bipolar plate, steam methane reforming, methane pyrolysis, ammonia cracking, green methanol, e methanol, synthetic fuel, fcev, lohc, "45v", rfnbo, water splitting]

- id: utilities
  name: Utilities
  parent: energy
  one: a utility
  field: running a utility
  names: [utilities, utility company, public utility, gas utility, natural gas distribution, energy supplier, energy retailer, district heating, municipal utility, gas network, gas distributor, utilities administration, steam and air conditioning supply, investor owned utility, utility provider]
  cues: [utilities, stadtwerke, gas networks, natural gas, gas company, public service company, utility district, gas and electric]
  hints: [gas, power, networks]
  terms: [smart meter, outage, utility billing, rate case, scada, gas main, meter reading, tariff, network maintenance, ratepayer, advanced metering, meter data, metering, service territory, utility customers, energy bills, fuel poverty, price cap, price control, regulated asset base, rate base, rate design, time of use, gas distribution, gas leak, gas meter, heat network, utility locating, new connections, service line, mains replacement, storm response, outage management, customer information system, energy rebates, supply interruption, utility infrastructure, network operator license, public service commission]
  buyers: [engineer, operations, procurement]

- id: electric-utilities
  name: Electric utilities
  parent: utilities
  one: an electric utility
  field: the power grid
  near: [renewables, nuclear]
  names: [electric utilities, power company, power utility, electricity company, grid operator, electric power transmission control and distribution, electric cooperative, electricity network, transmission operator, electric company, electric co op, power grid, distribution network operator, dno, tso, electricity supplier, electricity distributor, power distribution]
  cues: [electric cooperative, electric co op, power and light, light and power, electric power, electricity, power company, power networks, power authority, public power, power grid, electric membership, electricite, electricidad]
  hints: [power, electric, grid, hydro, edison]
  terms: [substation, transmission line, distribution grid, demand response, load forecasting, grid modernization, vegetation management, transformer, blackout, virtual power plant, smart grid, grid reliability, grid resilience, grid edge, grid flexibility, grid congestion, power lines, utility pole, overhead conductor, undergrounding, hvdc, interconnector, medium voltage, protection relay, recloser, distribution automation, adms, derms, nerc, ferc, peak load, load shedding, power outage, power quality, wildfire mitigation, line inspection, integrated resource plan, hosting capacity, electricity distribution, transmission planning]

- id: water-utilities
  name: Water utilities
  parent: utilities
  one: a water utility
  field: water and wastewater services
  near: [environmental-services, water-treatment-tech]
  names: [water utilities, water company, water industry, water sector, water authority, wastewater utility, water supply and irrigation systems, water district, water and wastewater, water supplier, water agency, water waste steam and air conditioning services, treatment works, treatment plant]
  cues: [water authority, water district, waterworks, water works, water company, water board, water corporation, wastewater, water and sewer, sanitation district, water utility, aguas, wasserwerke, saneamento, water services]
  hints: [water, aqua]
  terms: [drinking water, sewage, water treatment, leak detection, desalination, water main, sewer, sludge, water quality, pumping station, wastewater, potable water, water supply, water network, water meter, non revenue water, leakage, pipe burst, water reuse, water filtration, reverse osmosis, membrane filtration, chlorination, uv disinfection, activated sludge, biosolids, effluent, sewer overflow, storm overflow, lift station, water tower, aquifer, catchment, lead service line, water conservation, water scarcity, ofwat, sewerage, nutrient removal, clean water]

- id: nuclear
  name: Nuclear
  parent: energy
  one: a nuclear energy organisation
  field: nuclear energy
  near: [electric-utilities]
  names: [nuclear, nuclear power, nuclear energy, nuclear electric power generation, fusion energy, nuclear industry, nuclear plant, nuclear operator, fusion company, nuclear company]
  cues: [nuclear, atomic energy, fusion energy, atomics, nucleaire]
  hints: [fusion]
  terms: [reactor, small modular reactor, uranium enrichment, decommissioning, spent fuel, tokamak, radiation protection, fission, radioactive waste, fuel rod, nuclear reactor, smr, microreactor, advanced reactor, pressurized water reactor, molten salt, nuclear fuel, haleu, triso, fuel cycle, reprocessing, nuclear waste, geological disposal, dry cask, nuclear safety, criticality, reactor core, refueling outage, nrc licensing, health physics, dosimetry, radioisotope, neutronics, tritium, plasma physics, stellarator, nuclear fusion, thorium, radiation shielding, nonproliferation]

- id: ev-charging
  name: EV charging
  parent: energy
  one: an EV charging company
  field: EV charging
  near: [electric-utilities, automotive]
  names: [ev charging, electric vehicle charging, charge point operator, charging network, charging infrastructure, e mobility, emobility, charging company, charger manufacturer, charging operator]
  cues: [ev charging, charging, emobility, e mobility]
  hints: [charge, ev, volt, plug]
  terms: [ev charger, charging station, charge point, fast charger, ocpp, depot charging, vehicle to grid, wallbox, smart charging, fleet electrification, evse, dc fast charging, rapid charger, level 2 charger, home charging, workplace charging, public charging, destination charging, on street charging, fleet charging, truck charging, megawatt charging, wireless charging, bidirectional charging, v2g, charging hub, charging cable, charging app, charger uptime, charge management, plug and charge, ocpi, nacs, nevi, ev drivers, ev infrastructure, ev adoption, range anxiety, car charger]

- id: climate-tech
  name: Climate tech
  parent: energy
  one: a climate technology company
  field: climate technology
  near: [renewables, environmental-services]
  names: [climate tech, climate, climatetech, cleantech, clean tech, greentech, green tech, climate technology, clean technology, decarbonization, carbon removal, carbon markets, climate startup, climate company, climate data and analytics, climate technology product manufacturing, sustainability software, carbon tech, green technology]
  cues: [cleantech, climate tech, carbon capture, carbon removal, decarbonization, net zero, greentech]
  hints: [carbon, climate, zero, earth, eco]
  terms: [carbon capture, direct air capture, carbon credit, carbon accounting, net zero, emissions, biochar, carbon offset, scope 3, climate risk, low carbon, heat pump, ccs, ccus, carbon sequestration, carbon dioxide removal, enhanced weathering, ocean alkalinity, carbon mineralization, carbon utilization, mrv, voluntary carbon market, carbon pricing, emissions trading, greenhouse gas, ghg, emissions reduction, emissions tracking, science based targets, esg reporting, csrd, climate adaptation, climate resilience, climate change, nature based solutions, methane reduction, green steel, industrial decarbonization, building decarbonization, hard to abate, carbon neutral, climate solutions]
