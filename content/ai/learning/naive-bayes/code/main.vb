' Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
' Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
' Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Class NaiveBayes
    Private ReadOnly textCounts As Integer()
    Private ReadOnly wordTotals As Integer()
    ' Dla każdego słowa liczby jego wystąpień w kolejnych klasach.
    Private ReadOnly wordCounts As New Dictionary(Of String, Integer())

    Public Sub New(classCount As Integer)
        textCounts = New Integer(classCount - 1) {}
        wordTotals = New Integer(classCount - 1) {}
    End Sub

    Public Sub AddText(words As String(), label As Integer)
        textCounts(label) += 1
        wordTotals(label) += words.Length
        For Each word In words
            If Not wordCounts.ContainsKey(word) Then
                wordCounts(word) = New Integer(textCounts.Length - 1) {}
            End If
            wordCounts(word)(label) += 1
        Next
    End Sub

    Public Function ComputeProbabilities(words As String()) As List(Of Double)
        Dim scores = Enumerable.Range(0, textCounts.Length).
            Select(Function(label) ComputeLogScore(words, label)).
            ToList()
        ' Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
        Dim bestScore = scores.Max()
        Dim weights = scores.ConvertAll(
            Function(score) Math.Exp(score - bestScore))
        Dim total = weights.Sum()
        Return weights.ConvertAll(Function(weight) weight / total)
    End Function

    Private Function ComputeLogScore(words As String(),
                                     label As Integer) As Double
        Dim denominator = wordTotals(label) + wordCounts.Count
        ' Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
        Dim score = Math.Log(textCounts(label))
        For Each word In words.Where(AddressOf wordCounts.ContainsKey)
            score += Math.Log((wordCounts(word)(label) + 1) / denominator)
        Next
        Return score
    End Function
End Class

Module Program
    Function ReadText(tokens As Queue(Of String)) As String()
        Dim words(Integer.Parse(tokens.Dequeue()) - 1) As String
        For i = 0 To words.Length - 1
            words(i) = tokens.Dequeue()
        Next
        Return words
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim count = Integer.Parse(tokens.Dequeue())
        Dim classCount = Integer.Parse(tokens.Dequeue())
        Dim queryCount = Integer.Parse(tokens.Dequeue())
        Dim model As New NaiveBayes(classCount)
        For i = 1 To count
            Dim label = Integer.Parse(tokens.Dequeue())
            model.AddText(ReadText(tokens), label)
        Next

        For i = 1 To queryCount
            Dim probabilities = model.ComputeProbabilities(ReadText(tokens))
            Console.Write(probabilities.IndexOf(probabilities.Max()))
            For Each probability In probabilities
                Console.Write($" {probability:F4}")
            Next
            Console.WriteLine()
        Next
    End Sub
End Module
