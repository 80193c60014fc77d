' Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
' Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
' Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Sample
    Public Features As Integer()
    Public Label As Integer
End Structure

' Liść nie ma dzieci ani cechy.
Class Node
    Public Property Label As Integer
    Public Property Feature As Integer = -1
    Public Property Children As Node() = {}
End Class

Module Program
    Const Epsilon As Double = 0.000000001

    Function ComputeEntropy(samples As Sample()) As Double
        Dim shares = samples.
            GroupBy(Function(s) s.Label).
            Select(Function(members) members.Count() / samples.Length)
        Return -shares.Sum(Function(share) share * Math.Log2(share))
    End Function

    Function SplitSamples(samples As Sample(),
                          feature As Integer) As ILookup(Of Integer, Sample)
        Return samples.ToLookup(Function(s) s.Features(feature))
    End Function

    ' Największy przyrost daje cecha o najmniejszej entropii warunkowej.
    Function ChooseFeature(samples As Sample(), unused As Integer()) As Integer
        Dim bestFeature = -1
        Dim bestEntropy = Double.PositiveInfinity
        For Each feature In unused
            Dim entropy = 0.0
            For Each part In SplitSamples(samples, feature)
                Dim weight = part.Count() / samples.Length
                entropy += weight * ComputeEntropy(part.ToArray())
            Next
            ' Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
            If entropy < bestEntropy - Epsilon Then
                bestFeature = feature
                bestEntropy = entropy
            End If
        Next
        Return bestFeature
    End Function

    Function BuildDecisionTree(samples As Sample(), valueCounts As Integer(),
                               unused As Integer()) As Node
        Dim classes = samples.ToLookup(Function(s) s.Label)
        Dim majority = classes.
            OrderByDescending(Function(members) members.Count()).
            ThenBy(Function(members) members.Key).
            First().Key
        Dim leaf As New Node With {.Label = majority}
        If classes.Count = 1 OrElse unused.Length = 0 Then
            Return leaf
        End If

        Dim feature = ChooseFeature(samples, unused)
        Dim remaining = Array.FindAll(unused, Function(other) other <> feature)
        Dim children = Enumerable.Repeat(leaf, valueCounts(feature)).ToArray()
        For Each part In SplitSamples(samples, feature)
            children(part.Key) =
                BuildDecisionTree(part.ToArray(), valueCounts, remaining)
        Next
        Return New Node With {.Feature = feature, .Children = children}
    End Function

    Function PredictLabel(node As Node, features As Integer()) As Integer
        While node.Children.Length > 0
            node = node.Children(features(node.Feature))
        End While
        Return node.Label
    End Function

    Function FormatTree(node As Node) As String
        If node.Children.Length = 0 Then
            Return node.Label.ToString()
        End If
        Dim subtrees = node.Children.Select(AddressOf FormatTree)
        Return $"x{node.Feature}({String.Join(" ", subtrees)})"
    End Function

    Function ReadIntegers(numbers As Queue(Of Integer),
                          length As Integer) As Integer()
        Dim values(length - 1) As Integer
        For i = 0 To length - 1
            values(i) = numbers.Dequeue()
        Next
        Return values
    End Function

    Sub Main()
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As New Queue(Of Integer)(
            tokens.Select(Function(token) Integer.Parse(token)))
        Dim samples(numbers.Dequeue() - 1) As Sample
        Dim dimension = numbers.Dequeue()
        Dim queryCount = numbers.Dequeue()
        Dim valueCounts = ReadIntegers(numbers, dimension)
        For i = 0 To samples.Length - 1
            samples(i).Features = ReadIntegers(numbers, dimension)
            samples(i).Label = numbers.Dequeue()
        Next

        Dim unused = Enumerable.Range(0, dimension).ToArray()
        Dim root = BuildDecisionTree(samples, valueCounts, unused)

        Console.WriteLine(FormatTree(root))
        For i = 1 To queryCount
            Dim query = ReadIntegers(numbers, dimension)
            Console.WriteLine(PredictLabel(root, query))
        Next
    End Sub
End Module
