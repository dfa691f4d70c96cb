/** The source of a module whose default export is the text of a migration. */
exports.sqlAsModule = (sql) => `module.exports = ${JSON.stringify(sql)};`;
