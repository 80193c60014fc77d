' Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
' Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
' Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Const Root As Integer = 0
    Const NoParent As Integer = -1

    Function FindIndependentSet(
        neighbors As List(Of Integer)(), weights As Long()
    ) As (Weight As Long, Vertices As List(Of Integer))
        Dim n As Integer = weights.Length
        Dim tree = RootTree(neighbors)
        Dim withVertex As Long() = weights.ToArray()
        Dim withoutVertex(n - 1) As Long
        ' Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
        For i As Integer = n - 1 To 1 Step -1
            Dim u As Integer = tree.Order(i)
            Dim v As Integer = tree.Parents(u)
            withVertex(v) += withoutVertex(u)
            withoutVertex(v) += Math.Max(withVertex(u), withoutVertex(u))
        Next

        ' Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
        Dim selected(n - 1) As Boolean
        For Each u As Integer In tree.Order
            If u = Root OrElse Not selected(tree.Parents(u)) Then
                selected(u) = withVertex(u) > withoutVertex(u)
            End If
        Next
        Dim weight As Long = Math.Max(withVertex(Root), withoutVertex(Root))
        Dim vertices = Enumerable.Range(0, n).Where(Function(v) selected(v))
        Return (weight, vertices.ToList())
    End Function

    ' Zwraca kolejność przeszukiwania wszerz i rodziców wierzchołków.
    Function RootTree(
        neighbors As List(Of Integer)()
    ) As (Order As List(Of Integer), Parents As Integer())
        Dim order As New List(Of Integer) From {Root}
        Dim parents(neighbors.Length - 1) As Integer
        parents(Root) = NoParent
        For i As Integer = 0 To neighbors.Length - 1
            Dim v As Integer = order(i)
            For Each u As Integer In neighbors(v)
                If u <> parents(v) Then
                    parents(u) = v
                    order.Add(u)
                End If
            Next
        Next
        Return (order, parents)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim weights(n - 1) As Long
        Dim neighbors(n - 1) As List(Of Integer)
        For v As Integer = 0 To n - 1
            weights(v) = Long.Parse(tokens.Dequeue())
            neighbors(v) = New List(Of Integer)
        Next
        For i As Integer = 1 To n - 1
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            neighbors(u).Add(v)
            neighbors(v).Add(u)
        Next

        Dim best = FindIndependentSet(neighbors, weights)

        Console.WriteLine(best.Weight)
        Console.WriteLine(String.Join(" ", best.Vertices))
    End Sub
End Module
