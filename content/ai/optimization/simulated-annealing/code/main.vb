' Symulowane wyżarzanie: skraca zamkniętą trasę ruchami 2-opt.
' Wejście: n, ziarno, liczba prób, temperatura, jej mnożnik i n punktów x y.
' Wyjście: długość najlepszej znalezionej trasy, a pod nią kolejne punkty.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Point
    Public Id, X, Y As Integer
End Structure

Structure Schedule
    Public IterationCount As Integer
    Public InitialTemperature, CoolingFactor As Double
End Structure

Structure Solution
    Public Length As Integer
    Public Tour As Point()
End Structure

NotInheritable Class LehmerGenerator
    Private Const Multiplier As Integer = 48271
    Private Const Modulus As Integer = Integer.MaxValue

    Private state As Long

    Sub New(seed As Integer)
        state = seed
    End Sub

    Function GenerateIndex(bound As Integer) As Integer
        state = state * Multiplier Mod Modulus
        Return CInt(state Mod bound)
    End Function

    ' Stan nigdy nie jest zerem, więc wynik leży w przedziale (0, 1).
    Function GenerateFraction() As Double
        Return GenerateIndex(Modulus) / Modulus
    End Function
End Class

Module Program
    Function SimulateAnnealing(points As Point(), schedule As Schedule,
                               generator As LehmerGenerator) As Solution
        Dim n = points.Length
        Dim tour = points.ToArray()
        Dim length = 0
        For i = 0 To n - 1
            length += MeasureEdge(tour(i), tour((i + 1) Mod n))
        Next
        Dim best As New Solution With {.Length = length, .Tour = tour.ToArray()}
        ' Przy najwyżej trzech punktach wszystkie trasy są równie długie.
        If n <= 3 Then Return best

        Dim temperature = schedule.InitialTemperature
        For k = 1 To schedule.IterationCount
            Dim first = 1 + generator.GenerateIndex(n - 1)
            Dim second = 1 + generator.GenerateIndex(n - 1)
            Dim i = Math.Min(first, second)
            Dim j = Math.Max(first, second)
            Dim delta = ComputeDelta(tour, i, j)
            If ShouldAccept(delta, temperature, generator) Then
                Array.Reverse(tour, i, j - i + 1)
                length += delta
                If length < best.Length Then
                    best.Length = length
                    tour.CopyTo(best.Tour, 0)
                End If
            End If
            temperature *= schedule.CoolingFactor
        Next
        Return best
    End Function

    ' Kryterium Metropolisa zapisane bez dzielenia przez temperaturę.
    Private Function ShouldAccept(delta As Integer, temperature As Double,
                                  generator As LehmerGenerator) As Boolean
        Return delta <= 0 OrElse
            delta < -temperature * Math.Log(generator.GenerateFraction())
    End Function

    ' Odwrócenie fragmentu zmienia tylko dwa odcinki na jego końcach.
    Private Function ComputeDelta(
        tour As Point(), i As Integer, j As Integer) As Integer

        Dim before = tour(i - 1)
        Dim after = tour((j + 1) Mod tour.Length)
        Return MeasureEdge(before, tour(j)) + MeasureEdge(tour(i), after) -
            MeasureEdge(before, tour(i)) - MeasureEdge(tour(j), after)
    End Function

    Private Function MeasureEdge(a As Point, b As Point) As Integer
        Return CInt(Math.Round(Double.Hypot(a.X - b.X, a.Y - b.Y)))
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim generator As New LehmerGenerator(Integer.Parse(tokens.Dequeue()))
        Dim schedule As New Schedule With {
            .IterationCount = Integer.Parse(tokens.Dequeue()),
            .InitialTemperature = Double.Parse(tokens.Dequeue()),
            .CoolingFactor = Double.Parse(tokens.Dequeue())
        }
        Dim points(n - 1) As Point
        For i = 0 To n - 1
            points(i).Id = i
            points(i).X = Integer.Parse(tokens.Dequeue())
            points(i).Y = Integer.Parse(tokens.Dequeue())
        Next

        Dim best = SimulateAnnealing(points, schedule, generator)

        Dim ids = best.Tour.Select(Function(point) point.Id)
        Console.WriteLine(best.Length)
        Console.WriteLine(String.Join(" ", ids))
    End Sub
End Module
