' Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
' Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
' Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    ' Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
    Const Epsilon As Double = 1.0E-11

    ' Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
    Function ComputeTolerances(a As Double()()) As Double()
        Dim tolerances(a(0).Length - 1) As Double
        For j As Integer = 0 To tolerances.Length - 1
            Dim largest As Double = 0.0
            For Each row As Double() In a
                largest = Math.Max(largest, Math.Abs(row(j)))
            Next
            tolerances(j) = Epsilon * largest
        Next
        Return tolerances
    End Function

    ' Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
    ' Zwraca permutację wierszy albo `Nothing` dla macierzy osobliwej.
    Function DecomposeLu(a As Double()()) As Integer()
        Dim n As Integer = a.Length
        Dim permutation As Integer() = Enumerable.Range(0, n).ToArray()
        Dim tolerances As Double() = ComputeTolerances(a)
        For k As Integer = 0 To n - 1
            Dim r As Integer = k
            For i As Integer = k + 1 To n - 1
                If Math.Abs(a(i)(k)) > Math.Abs(a(r)(k)) Then
                    r = i
                End If
            Next
            If Math.Abs(a(r)(k)) <= tolerances(k) Then
                Return Nothing
            End If
            ' Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
            SwapItems(a, k, r)
            SwapItems(permutation, k, r)
            For i As Integer = k + 1 To n - 1
                a(i)(k) /= a(k)(k)
                For j As Integer = k + 1 To n - 1
                    a(i)(j) -= a(i)(k) * a(k)(j)
                Next
            Next
        Next
        Return permutation
    End Function

    Function SolveSystem(
        lu As Double()(), permutation As Integer(), b As Double()
    ) As Double()
        Dim n As Integer = lu.Length
        Dim x(n - 1) As Double
        ' W przód: Ly = Pb. Wektor y powstaje w tablicy x.
        For i As Integer = 0 To n - 1
            x(i) = b(permutation(i))
            For j As Integer = 0 To i - 1
                x(i) -= lu(i)(j) * x(j)
            Next
        Next
        ' Wstecz: Ux = y.
        For i As Integer = n - 1 To 0 Step -1
            For j As Integer = i + 1 To n - 1
                x(i) -= lu(i)(j) * x(j)
            Next
            x(i) /= lu(i)(i)
        Next
        Return x
    End Function

    Sub SwapItems(Of T)(items As T(), i As Integer, j As Integer)
        Dim item As T = items(i)
        items(i) = items(j)
        items(j) = item
    End Sub

    Sub PrintVector(vector As Double())
        Dim entries = vector.Select(Function(value) value.ToString("F6"))
        Console.WriteLine(String.Join(" ", entries))
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values = tokens.Skip(2).Select(Function(token) Double.Parse(token))
        Dim rows As Double()() = values.Chunk(n).ToArray()
        Dim a As Double()() = rows.Take(n).ToArray()
        Dim permutation As Integer() = DecomposeLu(a)
        If permutation Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(String.Join(" ", permutation))
        Array.ForEach(a, AddressOf PrintVector)
        For Each b As Double() In rows.Skip(n)
            PrintVector(SolveSystem(a, permutation, b))
        Next
    End Sub
End Module
