// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2), bez komentarzy.
// Wyjście: obraz PGM o wyrównanym histogramie.
#include <algorithm>
#include <iostream>
#include <string>
#include <vector>

// Zmienia niepusty obraz w miejscu.
void equalize_histogram(std::vector<int>& pixels, int max_value) {
    std::vector<int> histogram(max_value + 1);
    for (const int value : pixels) {
        histogram[value]++;
    }
    const int darkest = *std::min_element(pixels.begin(), pixels.end());
    const long long brighter_count = pixels.size() - histogram[darkest];
    // W jednolitym obrazie nie ma czego rozsuwać.
    if (brighter_count == 0) {
        return;
    }
    std::vector<int> table(max_value + 1);
    long long rank = 0;
    for (int v = darkest + 1; v <= max_value; v++) {
        rank += histogram[v];
        // Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
        table[v] = (max_value * rank + brighter_count / 2) / brighter_count;
    }
    for (int& value : pixels) {
        value = table[value];
    }
}

int main() {
    std::string signature;
    int width = 0, height = 0, max_value = 0;
    std::cin >> signature >> width >> height >> max_value;
    std::vector<int> pixels(width * height);
    for (int& value : pixels) {
        std::cin >> value;
    }
    equalize_histogram(pixels, max_value);
    std::cout << "P2\n" << width << ' ' << height << '\n' << max_value << '\n';
    for (int i = 0; i < width * height; i++) {
        std::cout << pixels[i] << ((i + 1) % width == 0 ? '\n' : ' ');
    }
}
