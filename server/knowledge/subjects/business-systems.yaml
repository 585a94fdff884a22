# Business software, IT infrastructure and security tools.
- name: SAP
  terms: [sap, s/4hana, s4hana, abap, sap fico, sap ecc, fiori, sap basis, sap hana, sap mm, sap ewm, sap migration]
- name: ERP roll-outs
  terms: [erp, erp implementation, netsuite, dynamics 365, business central, epicor, infor, sage intacct, odoo, acumatica, jd edwards, oracle fusion, s/4hana, enterprise resource planning]
- name: CRM systems
  terms: [salesforce, hubspot, crm implementation, sales cloud, service cloud, cpq, pipedrive, zoho crm, revops, sfdc, crm migration, dynamics crm]
- name: HR and payroll systems
  terms: [workday hcm, hris, successfactors, bamboohr, ukg, kronos, dayforce, adp workforce, hibob, workday implementation, applicant tracking system, payroll system, personio]
- name: purchasing systems
  terms: [coupa, ariba, procure-to-pay, source-to-pay, jaggaer, ivalua, e-procurement, ap automation, bill.com, spend management, sap concur, tipalti]
- name: IT service management
  terms: [servicenow, itil, itsm, service desk, cmdb, it helpdesk, managed it, connectwise, it asset management, desktop support, kaseya, freshservice]
- name: workplace IT
  terms: [microsoft 365, office 365, sharepoint, intune, google workspace, jamf, m365, exchange online, citrix, virtual desktop, endpoint management, sccm]
- name: computer networks
  terms: [sd-wan, ccna, ccnp, ccie, bgp, mpls, meraki, routing and switching, enterprise wifi, fortigate, structured cabling, network architecture]
- name: mobile networks
  terms: [5g, lte, open ran, 3gpp, small cell, cell tower, mvno, spectrum auction, radio access network, esim, packet core, private wireless]
- name: broadband
  terms: [broadband, ftth, fttp, fiber optic, gpon, altnet, fixed wireless, bead program, dark fiber, subsea cable, docsis, outside plant]
- name: breach response
  terms: [incident response, ransomware, data breach, dfir, digital forensics, cyber attack, cyberattack, breach response, malware analysis, hacked, business email compromise, breach notification]
- name: offensive security
  terms: [penetration testing, pen test, pentest, red team, oscp, ethical hacking, bug bounty, burp suite, vulnerability research, hackerone, def con, exploit development]
- name: threat detection
  terms: [siem, splunk, threat hunting, threat intelligence, edr, xdr, crowdstrike, microsoft sentinel, detection engineering, security operations center, managed detection, mssp]
- name: identity and access
  terms: [okta, single sign-on, sso, identity and access, sailpoint, cyberark, privileged access, zero trust, active directory, entra id, oauth, passkey, multi-factor authentication]
- name: application security
  terms: [appsec, application security, devsecops, owasp, sast, snyk, sbom, threat modeling, secure coding, cloud security, cspm, api security]
- name: industrial security
  terms: [ot security, ics security, iec 62443, nerc cip, scada security, industrial cybersecurity, claroty, dragos, critical infrastructure protection, nis2, nozomi networks, gicsp]
- name: health records systems
  terms: [ehr, emr, electronic health record, epic systems, cerner, meditech, athenahealth, hl7, fhir, clinical informatics, epic implementation, electronic patient record, systmone, epic certified]
- name: computer-aided design
  terms: [solidworks, catia, creo, siemens nx, fusion 360, gd&t, autodesk inventor, onshape, 3d cad, teamcenter, windchill, cad design]
- name: engineering simulation
  terms: [finite element, fea, cfd, computational fluid dynamics, ansys, abaqus, comsol, simulink, nastran, openfoam, ls-dyna, multiphysics]
- name: building information modelling
  terms: [bim, revit, navisworks, archicad, tekla, clash detection, iso 19650, virtual design construction, building information modeling, civil 3d, point cloud, vdc]
- name: construction planning and costing
  terms: [primavera, procore, quantity takeoff, cost estimating, quantity surveying, earned value, critical path method, preconstruction, bluebeam, value engineering, project controls, cost planning]
- name: storage and virtualisation
  terms: [vmware, vsphere, hyper-v, nutanix, veeam, netapp, storage area network, proxmox, hyperconverged, backup and recovery, ceph, server virtualization]
- name: supplier risk
  terms: [third-party risk, vendor risk, tprm, supplier risk, supply chain resilience, dual sourcing, supply chain risk, supplier due diligence, supply disruption, component shortage, supplier qualification, resilinc]
- name: security awareness
  terms: [security awareness, phishing, social engineering, knowbe4, email security, dmarc, proofpoint, mimecast, human risk, security training, security culture, cyber hygiene]
- name: records management
  terms: [records management, document management, information governance, opentext, imanage, retention schedule, laserfiche, enterprise content management, document control, digital preservation, m-files, document scanning]
- name: laboratory systems
  terms: [laboratory information management, electronic lab notebook, benchling, labware, lab automation, liquid handling, lab informatics, tecan, opentrons, labvantage, sample management, biobank]
- name: enterprise architecture
  terms: [enterprise architecture, togaf, archimate, leanix, application rationalization, it strategy, business architecture, capability mapping, it roadmap, zachman, it governance, cobit]
- name: digital government
  terms: [govtech, digital government, government digital service, e-government, 18f, citizen services, permitting software, tyler technologies, accela, digital public infrastructure, open data, public sector digital]
