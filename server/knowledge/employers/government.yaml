# Well-known employers in government, by industry.
local-government:
  - { name: Greater London Authority, domain: london.gov.uk }
  - { name: City of New York }
  - { name: City of London Corporation }
  - { name: Los Angeles County }
national-government:
  - { name: The White House }
  - { name: U.S. Department of State, aka: [State Department], domain: state.gov }
  - { name: U.S. Department of Agriculture, aka: [USDA], domain: usda.gov }
  - { name: Internal Revenue Service, aka: [IRS], domain: irs.gov }
  - { name: Department of Homeland Security, aka: [DHS] }
  - { name: Department of Veterans Affairs, domain: va.gov }
  - { name: U.S. Department of Energy }
  - { name: General Services Administration, aka: [GSA], domain: gsa.gov }
  - { name: FEMA }
  - { name: NOAA, domain: noaa.gov }
  - { name: National Science Foundation, aka: [NSF], domain: nsf.gov }
  - { name: Centers for Medicare & Medicaid Services }
  - { name: HM Treasury }
  - { name: HM Revenue & Customs, aka: [HMRC], domain: hmrc.gov.uk }
  - { name: Home Office }
  - { name: Department for Work and Pensions, aka: [DWP] }
  - { name: Defra, domain: defra.gov.uk }
  - { name: Foreign Commonwealth & Development Office, aka: [FCDO], domain: fcdo.gov.uk }
  - { name: Government Digital Service }
  - { name: Australian Taxation Office, domain: ato.gov.au }
  - { name: Canada Revenue Agency }
military:
  - { name: U.S. Army, aka: [United States Army] }
  - { name: U.S. Navy, aka: [United States Navy] }
  - { name: U.S. Air Force, aka: [United States Air Force, USAF] }
  - { name: U.S. Marine Corps, aka: [USMC] }
  - { name: British Army }
  - { name: Royal Navy }
  - { name: Royal Air Force, aka: [RAF] }
  - { name: Canadian Armed Forces }
police:
  - { name: Federal Bureau of Investigation, aka: [FBI], domain: fbi.gov }
  - { name: NYPD }
  - { name: LAPD }
  - { name: Metropolitan Police, aka: [Met Police, Scotland Yard] }
  - { name: Royal Canadian Mounted Police, aka: [RCMP] }
  - { name: Interpol }
  - { name: Europol }
  - { name: National Crime Agency }
fire-rescue:
  - { name: FDNY }
  - { name: London Fire Brigade }
  - { name: CAL FIRE }
courts:
  - { name: HM Courts & Tribunals Service, aka: [HMCTS] }
  - { name: Crown Prosecution Service }
  - { name: International Criminal Court }
prisons:
  - { name: Federal Bureau of Prisons }
  - { name: HM Prison and Probation Service, aka: [HMPPS] }
  - { name: CoreCivic }
regulators:
  - { name: Food and Drug Administration, aka: [FDA], domain: fda.hhs.gov }
  - { name: Securities and Exchange Commission, aka: [SEC], domain: sec.gov }
  - { name: Federal Trade Commission, aka: [FTC], domain: ftc.gov }
  - { name: Environmental Protection Agency, aka: [EPA], domain: epa.gov }
  - { name: Federal Aviation Administration, aka: [FAA], domain: faa.gov }
  - { name: Federal Communications Commission, aka: [FCC], domain: fcc.gov }
  - { name: Federal Reserve }
  - { name: FDIC, domain: fdic.gov }
  - { name: FINRA, domain: finra.org }
  - { name: OSHA }
  - { name: Financial Conduct Authority, aka: [FCA], domain: fca.org.uk }
  - { name: Bank of England, domain: bankofengland.co.uk }
  - { name: European Central Bank, aka: [ECB] }
  - { name: European Medicines Agency, aka: [EMA] }
  - { name: MHRA }
  - { name: Ofcom }
  - { name: Ofgem }
  - { name: Ofsted }
  - { name: Care Quality Commission, aka: [CQC] }
  - { name: BaFin }
  - { name: SEBI }
  - { name: Environment Agency }
international-bodies:
  - { name: World Bank, domain: worldbank.org }
  - { name: International Monetary Fund, aka: [IMF], domain: imf.org }
  - { name: OECD, domain: oecd.org }
  - { name: UNDP, domain: undp.org }
  - { name: UNESCO, domain: unesco.org }
  - { name: World Trade Organization, aka: [WTO], domain: wto.org }
  - { name: NATO }
  - { name: International Finance Corporation, aka: [IFC], domain: ifc.org }
  - { name: European Investment Bank, aka: [EIB], domain: eib.org }
  - { name: EBRD, domain: ebrd.com }
  - { name: Asian Development Bank, aka: [ADB], domain: adb.org }
  - { name: Food and Agriculture Organization, aka: [FAO], domain: fao.org }
  - { name: International Labour Organization, aka: [ILO], domain: ilo.org }
  - { name: UNEP }
economic-development:
  - { name: Small Business Administration, aka: [SBA], domain: sba.gov }
  - { name: Innovate UK }
  - { name: Enterprise Ireland, domain: enterprise-ireland.com }
  - { name: IDA Ireland }
  - { name: Scottish Enterprise }
  - { name: Austrade, domain: austrade.gov.au }
  - { name: Business France }
  - { name: JETRO }
  - { name: Enterprise Singapore }
  - { name: Business Sweden }
  - { name: Bpifrance, domain: bpifrance.fr }
politics:
  - { name: Democratic National Committee, aka: [DNC] }
  - { name: Republican National Committee, aka: [RNC] }
  - { name: ActBlue }
