const { dottedPhoto } = require("./targets");

/** Makes a project for each name, and ends on the Projects list. */
async function addProjects(phone, ...names) {
  for (const name of names) {
    await phone.createProject(name, await dottedPhoto());
    await phone.byId("back").tap();
  }
}

module.exports = { addProjects };
