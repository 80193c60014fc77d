' Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
' Wejście: n, a potem n par x y.
' Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Structure Point
    Public X As Double
    Public Y As Double
End Structure

Structure Line
    Public Slope As Double
    Public Intercept As Double
    Public MeanX As Double
    Public MeanY As Double
End Structure

Module Program
    Function FitLeastSquares(points As Point()) As Line?
        ' Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
        If points.All(Function(point) point.X = points(0).X) Then
            Return Nothing
        End If
        Dim meanX As Double = points.Average(Function(point) point.X)
        Dim meanY As Double = points.Average(Function(point) point.Y)
        Dim sumXx As Double = 0.0
        Dim sumXy As Double = 0.0
        For Each point As Point In points
            sumXx += (point.X - meanX) ^ 2
            sumXy += (point.X - meanX) * (point.Y - meanY)
        Next
        Dim slope As Double = sumXy / sumXx
        ' Najlepsza prosta przechodzi przez środek ciężkości.
        Dim intercept As Double = meanY - slope * meanX
        Return New Line With {
            .Slope = slope, .Intercept = intercept,
            .MeanX = meanX, .MeanY = meanY
        }
    End Function

    ' Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
    Function ComputeSquaredError(points As Point(), line As Line) As Double
        Return Aggregate point In points
               Let u = point.X - line.MeanX, v = point.Y - line.MeanY
               Into Sum((v - line.Slope * u) ^ 2)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim points(n - 1) As Point
        For i As Integer = 0 To n - 1
            points(i).X = Double.Parse(tokens(1 + 2 * i))
            points(i).Y = Double.Parse(tokens(2 + 2 * i))
        Next
        Dim fit As Line? = FitLeastSquares(points)
        If fit.HasValue Then
            Dim line As Line = fit.Value
            Console.WriteLine($"{line.Slope:F6} {line.Intercept:F6}")
            Console.WriteLine($"{ComputeSquaredError(points, line):F6}")
        Else
            Console.WriteLine("BRAK")
        End If
    End Sub
End Module
