' Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
' Wejście: stopień n i bok początkowego trójkąta.
' Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
Option Strict On

Imports System
Imports System.Globalization

NotInheritable Class Turtle
    Private ReadOnly onVertex As Action(Of Double, Double)
    Private x As Double
    Private y As Double

    Sub New(onVertex As Action(Of Double, Double))
        Me.onVertex = onVertex
    End Sub

    ' Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
    Property Heading As Integer

    ' Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
    Sub MoveForward(length As Double)
        onVertex(x, y)
        Dim radians As Double = Heading * Math.PI / 180
        x += length * Math.Cos(radians)
        y += length * Math.Sin(radians)
    End Sub
End Class

Module Program
    ' Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
    Sub TraceKochCurve(turtle As Turtle, n As Integer, length As Double)
        If n = 0 Then
            turtle.MoveForward(length)
            Return
        End If
        TraceKochCurve(turtle, n - 1, length / 3)
        turtle.Heading += 60
        TraceKochCurve(turtle, n - 1, length / 3)
        turtle.Heading -= 120
        TraceKochCurve(turtle, n - 1, length / 3)
        turtle.Heading += 60
        TraceKochCurve(turtle, n - 1, length / 3)
    End Sub

    Sub TraceKochSnowflake(n As Integer, side As Double,
                           onVertex As Action(Of Double, Double))
        Dim turtle As New Turtle(onVertex)
        For i As Integer = 1 To 3
            TraceKochCurve(turtle, n, side)
            turtle.Heading -= 120
        Next
    End Sub

    Sub PrintVertex(x As Double, y As Double)
        Console.WriteLine($"{x:F4} {y:F4}")
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim side As Double = Double.Parse(tokens(1))
        TraceKochSnowflake(n, side, AddressOf PrintVertex)
    End Sub
End Module
