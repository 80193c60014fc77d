' Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
' Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
' Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Sample
    Public Features As Double()
    Public Target As Double
End Structure

Class Neuron
    Public Property Bias As Double
    Public Property Weights As Double()

    Private Shared Function ComputeSigmoid(z As Double) As Double
        Return 1 / (1 + Math.Exp(-z))
    End Function

    Public Function ComputeActivation(inputs As Double()) As Double
        Dim sum = Weights.Zip(inputs, Function(w, x) w * x).Sum()
        Return ComputeSigmoid(Bias + sum)
    End Function

    Public Sub UpdateWeights(inputs As Double(), stepSize As Double)
        Bias -= stepSize
        For i = 0 To inputs.Length - 1
            Weights(i) -= stepSize * inputs(i)
        Next
    End Sub
End Class

Class Network
    Public ReadOnly Property Hidden As New List(Of Neuron)
    Public Property Output As Neuron

    Private Function ComputeHidden(features As Double()) As Double()
        Return Hidden.
            Select(Function(neuron) neuron.ComputeActivation(features)).
            ToArray()
    End Function

    Public Function PredictOutput(features As Double()) As Double
        Return Output.ComputeActivation(ComputeHidden(features))
    End Function

    Public Sub Backpropagate(sample As Sample, learningRate As Double)
        Dim h = ComputeHidden(sample.Features)
        Dim y = Output.ComputeActivation(h)
        Dim delta = (y - sample.Target) * y * (1 - y)
        For j = 0 To Hidden.Count - 1
            Dim hiddenDelta = delta * Output.Weights(j) * h(j) * (1 - h(j))
            Hidden(j).UpdateWeights(sample.Features, learningRate * hiddenDelta)
        Next
        ' Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
        Output.UpdateWeights(h, learningRate * delta)
    End Sub
End Class

Module Program
    Function ReadReals(numbers As Queue(Of Double),
                       length As Integer) As Double()
        Dim values(length - 1) As Double
        For i = 0 To length - 1
            values(i) = numbers.Dequeue()
        Next
        Return values
    End Function

    Function ReadNeuron(numbers As Queue(Of Double),
                        inputCount As Integer) As Neuron
        Return New Neuron With {
            .Bias = numbers.Dequeue(),
            .Weights = ReadReals(numbers, inputCount)}
    End Function

    Sub PrintReals(values As IEnumerable(Of Double))
        Dim texts = values.Select(Function(value) value.ToString("F4"))
        Console.WriteLine(String.Join(" ", texts))
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As New Queue(Of Double)(
            tokens.Select(Function(token) Double.Parse(token)))
        Dim samples(CInt(numbers.Dequeue()) - 1) As Sample
        Dim dimension = CInt(numbers.Dequeue())
        Dim hiddenCount = CInt(numbers.Dequeue())
        Dim epochCount = CInt(numbers.Dequeue())
        Dim learningRate = numbers.Dequeue()
        Dim model As New Network()
        For j = 1 To hiddenCount
            model.Hidden.Add(ReadNeuron(numbers, dimension))
        Next
        model.Output = ReadNeuron(numbers, hiddenCount)
        For i = 0 To samples.Length - 1
            samples(i).Features = ReadReals(numbers, dimension)
            samples(i).Target = numbers.Dequeue()
        Next

        For epoch = 1 To epochCount
            For Each sample As Sample In samples
                model.Backpropagate(sample, learningRate)
            Next
        Next

        For Each neuron As Neuron In model.Hidden.Append(model.Output)
            PrintReals(neuron.Weights.Prepend(neuron.Bias))
        Next
        PrintReals(samples.Select(Function(s) model.PredictOutput(s.Features)))
    End Sub
End Module
