' Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
' Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
' Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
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

    ' Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
    Function GaussianElimination(
        a As Double()(), tolerances As Double()
    ) As Integer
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
            If Math.Abs(a(pivotRow)(k)) <= tolerances(k) Then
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
    Function IsConsistent(
        a As Double()(), rank As Integer, tolerance As Double
    ) As Boolean
        Return a.Skip(rank).All(
            Function(row) Math.Abs(row.Last()) <= tolerance)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values = tokens.Skip(1).Select(Function(token) Double.Parse(token))
        Dim a As Double()() = values.Chunk(n + 1).ToArray()
        Dim tolerances As Double() = ComputeTolerances(a)
        Dim rank As Integer = GaussianElimination(a, tolerances)
        If rank < n Then
            Console.WriteLine(
                If(IsConsistent(a, rank, tolerances(n)), "INF", "BRAK"))
            Return
        End If
        Dim x As Double() = SubstituteBack(a)
        Console.WriteLine(
            String.Join(" ", x.Select(Function(value) value.ToString("F6"))))
    End Sub
End Module
