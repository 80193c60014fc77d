// Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
// Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
// Wyjście: przefiltrowany obraz PGM.
#include <algorithm>
#include <iostream>
#include <numeric>
#include <string>
#include <vector>

using Matrix = std::vector<std::vector<int>>;

// Poza obrazem powielamy najbliższy piksel z brzegu.
int get_pixel(const Matrix& image, int y, int x) {
    const auto& row = image[std::clamp<int>(y, 0, image.size() - 1)];
    return row[std::clamp<int>(x, 0, row.size() - 1)];
}

int compute_weighted_sum(const Matrix& image, const Matrix& kernel, int y,
                         int x) {
    const int k = kernel.size();
    const int radius = k / 2;
    int sum = 0;
    for (int i = 0; i < k; i++) {
        for (int j = 0; j < k; j++) {
            // Odejmowanie indeksów obraca maskę o 180 stopni.
            const int pixel = get_pixel(image, y + radius - i, x + radius - j);
            sum += kernel[i][j] * pixel;
        }
    }
    return sum;
}

Matrix convolve_image(const Matrix& image, const Matrix& kernel,
                      int max_value) {
    int weight_sum = 0;
    for (const auto& weights : kernel) {
        weight_sum += std::accumulate(weights.begin(), weights.end(), 0);
    }
    const int divisor = std::max(weight_sum, 1);
    const int height = image.size();
    const int width = image[0].size();
    Matrix result(height, std::vector<int>(width));
    for (int y = 0; y < height; y++) {
        for (int x = 0; x < width; x++) {
            const int sum = compute_weighted_sum(image, kernel, y, x);
            const int rounded = (sum + divisor / 2) / divisor;
            result[y][x] = std::clamp(rounded, 0, max_value);
        }
    }
    return result;
}

// Komentarz w pliku PGM trwa od znaku # do końca wiersza.
int read_number() {
    while (std::cin >> std::ws && std::cin.peek() == '#') {
        std::string comment;
        std::getline(std::cin, comment);
    }
    int number = 0;
    std::cin >> number;
    return number;
}

Matrix read_matrix(int width, int height) {
    Matrix matrix(height, std::vector<int>(width));
    for (auto& row : matrix) {
        for (int& value : row) {
            value = read_number();
        }
    }
    return matrix;
}

int main() {
    std::cin.ignore(2); // Pomijamy napis P2.
    const int width = read_number();
    const int height = read_number();
    const int max_value = read_number();
    const Matrix image = read_matrix(width, height);
    const int k = read_number();
    const Matrix kernel = read_matrix(k, k);
    std::cout << "P2\n" << width << ' ' << height << '\n' << max_value << '\n';
    for (const auto& row : convolve_image(image, kernel, max_value)) {
        for (int x = 0; x < width; x++) {
            std::cout << row[x] << (x + 1 < width ? ' ' : '\n');
        }
    }
}
