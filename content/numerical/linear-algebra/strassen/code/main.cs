// Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
// Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
// Wyjście: n wierszy iloczynu AB.
using System;
using System.Linq;

sealed class Matrix
{
    readonly long[,] entries;

    public Matrix(int size, Func<int, int, long> getEntry)
    {
        entries = new long[size, size];
        for (int i = 0; i < size; i++)
        {
            for (int j = 0; j < size; j++)
            {
                entries[i, j] = getEntry(i, j);
            }
        }
    }

    public int Size => entries.GetLength(0);

    public long this[int i, int j] => entries[i, j];

    public static Matrix operator +(Matrix a, Matrix b)
    {
        return new Matrix(a.Size, (i, j) => a[i, j] + b[i, j]);
    }

    public static Matrix operator -(Matrix a, Matrix b)
    {
        return new Matrix(a.Size, (i, j) => a[i, j] - b[i, j]);
    }

    // Część bloku wystającą poza macierz wypełnia zerami.
    public Matrix CopyBlock(int top, int left, int size)
    {
        long GetEntry(int i, int j)
        {
            bool isInside = Math.Max(top + i, left + j) < Size;
            return isInside ? entries[top + i, left + j] : 0;
        }
        return new Matrix(size, GetEntry);
    }
}

static class Program
{
    // Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
    const int Threshold = 16;

    static Matrix MultiplyNaive(Matrix a, Matrix b)
    {
        long GetEntry(int i, int j)
        {
            long sum = 0;
            for (int k = 0; k < a.Size; k++)
            {
                sum += a[i, k] * b[k, j];
            }
            return sum;
        }
        return new Matrix(a.Size, GetEntry);
    }

    static Matrix JoinBlocks(Matrix c11, Matrix c12, Matrix c21, Matrix c22)
    {
        int half = c11.Size;
        long GetEntry(int i, int j)
        {
            if (i < half)
            {
                return j < half ? c11[i, j] : c12[i, j - half];
            }
            return j < half ? c21[i - half, j] : c22[i - half, j - half];
        }
        return new Matrix(2 * half, GetEntry);
    }

    // Bok obu macierzy musi być potęgą dwójki.
    static Matrix MultiplyBlocks(Matrix a, Matrix b)
    {
        if (a.Size <= Threshold)
        {
            return MultiplyNaive(a, b);
        }
        int half = a.Size / 2;
        Matrix a11 = a.CopyBlock(0, 0, half);
        Matrix a12 = a.CopyBlock(0, half, half);
        Matrix a21 = a.CopyBlock(half, 0, half);
        Matrix a22 = a.CopyBlock(half, half, half);
        Matrix b11 = b.CopyBlock(0, 0, half);
        Matrix b12 = b.CopyBlock(0, half, half);
        Matrix b21 = b.CopyBlock(half, 0, half);
        Matrix b22 = b.CopyBlock(half, half, half);

        Matrix m1 = MultiplyBlocks(a11 + a22, b11 + b22);
        Matrix m2 = MultiplyBlocks(a21 + a22, b11);
        Matrix m3 = MultiplyBlocks(a11, b12 - b22);
        Matrix m4 = MultiplyBlocks(a22, b21 - b11);
        Matrix m5 = MultiplyBlocks(a11 + a12, b22);
        Matrix m6 = MultiplyBlocks(a21 - a11, b11 + b12);
        Matrix m7 = MultiplyBlocks(a12 - a22, b21 + b22);

        Matrix c11 = m1 + m4 - m5 + m7;
        Matrix c12 = m3 + m5;
        Matrix c21 = m2 + m4;
        Matrix c22 = m1 - m2 + m3 + m6;
        return JoinBlocks(c11, c12, c21, c22);
    }

    static Matrix Strassen(Matrix a, Matrix b)
    {
        // Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
        int size = 1;
        while (size < a.Size)
        {
            size *= 2;
        }
        Matrix paddedA = a.CopyBlock(0, 0, size);
        Matrix paddedB = b.CopyBlock(0, 0, size);
        return MultiplyBlocks(paddedA, paddedB).CopyBlock(0, 0, a.Size);
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        long[] values = tokens.Skip(1).Select(long.Parse).ToArray();
        var a = new Matrix(n, (i, j) => values[i * n + j]);
        var b = new Matrix(n, (i, j) => values[(n + i) * n + j]);
        Matrix c = Strassen(a, b);
        for (int i = 0; i < n; i++)
        {
            var row = Enumerable.Range(0, n).Select(j => c[i, j]);
            Console.WriteLine(string.Join(" ", row));
        }
    }
}
