' Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
' Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
' Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    ' Liczby o mniejszym module uznajemy za zero.
    Const Epsilon As Double = 1.0E-9

    ' Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
    Function GaussianElimination(a As Double()()) As Integer
        Dim n As Integer = a.Length
        Dim rank As Integer = 0
        For k As Integer = 0 To n - 1
            ' Największy element główny daje mnożniki o module najwyżej 1.
            Dim pivotRow As Integer = rank
            For i As Integer = rank + 1 To n - 1
                If Math.Abs(a(i)(k)) > Math.Abs(a(pivotRow)(k)) Then
                    pivotRow = i
                End If
            Next
            If Math.Abs(a(pivotRow)(k)) < Epsilon Then
                Continue For
            End If
            Dim row As Double() = a(rank)
            a(rank) = a(pivotRow)
            a(pivotRow) = row
            For i As Integer = rank + 1 To n - 1
                Dim multiplier As Double = a(i)(k) / a(rank)(k)
                For j As Integer = k To n
                    a(i)(j) -= multiplier * a(rank)(j)
                Next
            Next
            rank += 1
        Next
        Return rank
    End Function

    ' Wymaga postaci schodkowej o rzędzie n.
    Function SubstituteBack(a As Double()()) As Double()
        Dim n As Integer = a.Length
        Dim x(n - 1) As Double
        For i As Integer = n - 1 To 0 Step -1
            x(i) = a(i)(n)
            For j As Integer = i + 1 To n - 1
                x(i) -= a(i)(j) * x(j)
            Next
            x(i) /= a(i)(i)
        Next
        Return x
    End Function

    ' Wiersze bez elementu głównego to równania postaci 0 = c.
    Function IsConsistent(a As Double()(), rank As Integer) As Boolean
        Return a.Skip(rank).All(Function(row) Math.Abs(row.Last()) < Epsilon)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values = tokens.Skip(1).Select(Function(token) Double.Parse(token))
        Dim a As Double()() = values.Chunk(n + 1).ToArray()
        Dim rank As Integer = GaussianElimination(a)
        If rank < n Then
            Console.WriteLine(If(IsConsistent(a, rank), "INF", "BRAK"))
            Return
        End If
        Dim x As Double() = SubstituteBack(a)
        Console.WriteLine(
            String.Join(" ", x.Select(Function(value) value.ToString("F6"))))
    End Sub
End Module
