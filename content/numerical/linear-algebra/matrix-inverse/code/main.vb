' Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
' Wejście: n, potem n wierszy po n liczb rzeczywistych.
' Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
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

    ' Dla macierzy osobliwej zwraca `Nothing`.
    Function InvertMatrix(matrix As Double()()) As Double()()
        Dim n As Integer = matrix.Length
        ' Z prawej strony dopisujemy macierz jednostkową.
        Dim a(n - 1)() As Double
        For i As Integer = 0 To n - 1
            a(i) = New Double(2 * n - 1) {}
            matrix(i).CopyTo(a(i), 0)
            a(i)(n + i) = 1.0
        Next
        Dim tolerances As Double() = ComputeTolerances(matrix)
        For k As Integer = 0 To n - 1
            Dim pivotRow As Integer = k
            For i As Integer = k + 1 To n - 1
                If Math.Abs(a(i)(k)) > Math.Abs(a(pivotRow)(k)) Then
                    pivotRow = i
                End If
            Next
            Dim pivot As Double = a(pivotRow)(k)
            If Math.Abs(pivot) <= tolerances(k) Then
                Return Nothing
            End If
            Dim topRow As Double() = a(k)
            a(k) = a(pivotRow)
            a(pivotRow) = topRow
            For j As Integer = k To 2 * n - 1
                a(k)(j) /= pivot
            Next
            ' Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
            For i As Integer = 0 To n - 1
                If i <> k Then
                    Dim multiplier As Double = a(i)(k)
                    For j As Integer = k To 2 * n - 1
                        a(i)(j) -= multiplier * a(k)(j)
                    Next
                End If
            Next
        Next
        Return Array.ConvertAll(a, Function(row) row.Skip(n).ToArray())
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values = tokens.Skip(1).Select(Function(token) Double.Parse(token))
        Dim inverse As Double()() = InvertMatrix(values.Chunk(n).ToArray())
        If inverse Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        For Each row As Double() In inverse
            Dim entries = row.Select(Function(value) value.ToString("F6"))
            Console.WriteLine(String.Join(" ", entries))
        Next
    End Sub
End Module
