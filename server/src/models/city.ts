import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export class City extends Model<
  InferAttributes<City>,
  InferCreationAttributes<City>
> {
  declare id: string;
  declare name: string;
  declare region: string | null;
  declare countryCode: string;
  declare countryName: string;
  declare currency: string;
  declare currencyDigits: number;
  declare maxPrice: string;
  declare timeZone: string;
  declare population: number;
  declare lat: number;
  declare lng: number;
}

City.init(
  {
    id: { type: DataTypes.TEXT, primaryKey: true },
    name: DataTypes.TEXT,
    region: DataTypes.TEXT,
    countryCode: DataTypes.TEXT,
    countryName: DataTypes.TEXT,
    currency: DataTypes.TEXT,
    currencyDigits: DataTypes.SMALLINT,
    maxPrice: DataTypes.DECIMAL,
    timeZone: DataTypes.TEXT,
    population: DataTypes.INTEGER,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
  },
  { sequelize, tableName: 'cities', timestamps: false },
);
