const path = require('node:path');
const webpack = require('webpack');

const projectDirectory = path.resolve(__dirname, '..');

function serveDependency(directory, publicPath) {
  return {
    directory: path.join(projectDirectory, 'node_modules', directory),
    publicPath,
    watch: false,
  };
}

module.exports = (_env, {mode}) => ({
  context: projectDirectory,
  entry: './dev/main.tsx',
  output: {path: path.join(projectDirectory, 'build/preview'), publicPath: '/'},
  devtool: false,
  stats: 'errors-warnings',
  performance: false,
  optimization: {minimize: false},
  resolve: {
    alias: {
      '@': path.join(projectDirectory, 'src'),
      'react-native$': 'react-native-web',
    },
    // Libraries publish their browser implementations as .web.js files.
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    // canvaskit.js requires Node modules in a branch that a browser never reaches.
    noParse: /canvaskit-wasm/,
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.[jt]sx?$/,
        // These libraries publish untransformed worklets or JSX.
        exclude:
          /node_modules[\\/](?!react-native-(reanimated|worklets|gesture-handler|keyboard-controller|modal|animatable)[\\/])/,
        loader: 'babel-loader',
        options: {
          configFile: false,
          cacheDirectory: true,
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true, enableBabelRuntime: false},
            ],
          ],
          plugins: ['react-native-worklets/plugin'],
        },
      },
      {test: /\.(png|otf|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new webpack.DefinePlugin({__DEV__: JSON.stringify(mode !== 'production')}),
  ],
  devServer: {
    host: '127.0.0.1',
    port: 8391,
    compress: false,
    static: [
      {directory: path.join(__dirname, 'public')},
      serveDependency('canvaskit-wasm/bin/full', '/canvaskit'),
      serveDependency('pretendard/dist/public/static', '/fonts'),
    ],
  },
});
