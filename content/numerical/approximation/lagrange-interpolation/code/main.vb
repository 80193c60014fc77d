' Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
' Wejście: n i q, potem n par x y, a na końcu q argumentów.
' Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Structure Point
    Public X As Double
    Public Y As Double
End Structure

Module Program
    Function InterpolateLagrange(points As Point(), t As Double) As Double
        Dim total As Double = 0.0
        For i As Integer = 0 To points.Length - 1
            ' Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
            Dim weight As Double = 1.0
            For j As Integer = 0 To points.Length - 1
                If j <> i Then
                    weight *= (t - points(j).X) / (points(i).X - points(j).X)
                End If
            Next
            total += points(i).Y * weight
        Next
        Return total
    End Function

    Function HasDuplicateNodes(points As Point()) As Boolean
        Dim nodes = From point In points Select point.X Distinct
        Return nodes.Count() < points.Length
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim queryCount As Integer = Integer.Parse(tokens(1))
        Dim points(n - 1) As Point
        For i As Integer = 0 To n - 1
            points(i).X = Double.Parse(tokens(2 + 2 * i))
            points(i).Y = Double.Parse(tokens(3 + 2 * i))
        Next
        If HasDuplicateNodes(points) Then
            Console.WriteLine("BRAK")
            Return
        End If
        For Each token As String In tokens.Skip(2 + 2 * n).Take(queryCount)
            Dim t As Double = Double.Parse(token)
            Console.WriteLine(InterpolateLagrange(points, t).ToString("F6"))
        Next
    End Sub
End Module
