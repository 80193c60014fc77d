' Wyznacznik macierzy: oblicza go eliminacją Gaussa.
' Wejście: n, potem n wierszy po n liczb rzeczywistych.
' Wyjście: wyznacznik z sześcioma cyframi po kropce.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    ' Nadpisuje podaną macierz.
    Function ComputeDeterminant(a As Double()()) As Double
        Dim n As Integer = a.Length
        Dim determinant As Double = 1.0
        For k As Integer = 0 To n - 1
            Dim pivotRow As Integer = k
            For i As Integer = k + 1 To n - 1
                If Math.Abs(a(i)(k)) > Math.Abs(a(pivotRow)(k)) Then
                    pivotRow = i
                End If
            Next
            ' Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
            If a(pivotRow)(k) = 0.0 Then
                Return 0.0
            End If
            If pivotRow <> k Then
                Dim row As Double() = a(k)
                a(k) = a(pivotRow)
                a(pivotRow) = row
                determinant = -determinant
            End If
            determinant *= a(k)(k)
            ' Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
            For i As Integer = k + 1 To n - 1
                Dim multiplier As Double = a(i)(k) / a(k)(k)
                For j As Integer = k To n - 1
                    a(i)(j) -= multiplier * a(k)(j)
                Next
            Next
        Next
        Return determinant
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values = tokens.Skip(1).Select(Function(token) Double.Parse(token))
        Dim a As Double()() = values.Chunk(n).ToArray()
        Console.WriteLine(ComputeDeterminant(a).ToString("F6"))
    End Sub
End Module
