' Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
' Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
' Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Sample
    Public Features As Integer()
    Public Label As Integer
End Structure

Class Perceptron
    Public Property Bias As Long
    Public ReadOnly Property Weights As Long()

    Public Sub New(dimension As Integer)
        Weights = New Long(dimension - 1) {}
    End Sub

    ' Wynik dodatni oznacza klasę 1.
    Public Function ComputeScore(features As Integer()) As Long
        Return Bias + Weights.Zip(features, Function(w, x) w * x).Sum()
    End Function

    ' Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
    Public Function Train(samples As List(Of Sample),
                          epochLimit As Integer) As Boolean
        For epoch = 1 To epochLimit
            Dim hasMistake = False
            For Each sample As Sample In samples
                ' Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
                If sample.Label * ComputeScore(sample.Features) <= 0 Then
                    UpdateWeights(sample)
                    hasMistake = True
                End If
            Next
            If Not hasMistake Then
                Return True
            End If
        Next
        Return False
    End Function

    Private Sub UpdateWeights(sample As Sample)
        ' Wyraz wolny to waga cechy stale równej 1.
        Bias += sample.Label
        For j = 0 To Weights.Length - 1
            Weights(j) += sample.Label * sample.Features(j)
        Next
    End Sub
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers = Array.ConvertAll(
            tokens, Function(token) Integer.Parse(token))
        Dim dimension = numbers(1)
        Dim epochLimit = numbers(2)
        Dim samples As New List(Of Sample)(numbers(0))
        For Each row In numbers.Skip(3).Chunk(dimension + 1)
            samples.Add(New Sample With {
                .Features = row.Take(dimension).ToArray(), .Label = row.Last()})
        Next

        Dim model As New Perceptron(dimension)
        Dim hasConverged = model.Train(samples, epochLimit)

        Console.WriteLine(If(hasConverged, "TAK", "NIE"))
        Console.WriteLine(String.Join(" ", model.Weights.Prepend(model.Bias)))
    End Sub
End Module
